export { BuildingsField, UnitFields } from './BuildingFields';
export { CheckboxField, ChipsField, OptionField, SelectField, SwitchField } from './ChoiceFields';
export { DateField } from './DateField';
export { FieldFrame } from './FieldFrame';
export { FieldRow } from './FieldRow';
export { FormScreen } from './FormScreen';
export { NumberField, TextField, TimeField } from './TextField';
export { useSchemaForm } from './use-schema-form';
