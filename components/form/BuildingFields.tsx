import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Skeleton } from '@/components/ui';
import type { StateCardProps } from '@/components/ui/StateCard';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

import { ChipsField, SelectField } from './ChoiceFields';
import type { FieldProps } from './FieldFrame';
import { FieldRow } from './FieldRow';
import { TextField } from './TextField';

type OptionsProps = {
  complexId?: string;
  empty?: StateCardProps;
  children: (options: { value: string; label: string }[]) => ReactNode;
};

function BuildingOptions({ complexId, empty, children }: OptionsProps): ReactElement {
  const formatter = useFormatter();
  return (
    <QueryState query={useBuildings(complexId)} skeleton={<Skeleton className="h-[76px]" />} empty={empty}>
      {(buildings) =>
        children(buildings.map((building) => ({ value: building, label: formatter.formatBuilding(building) })))
      }
    </QueryState>
  );
}

/** An array of building names. An empty array means the whole complex. */
export function BuildingsField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BuildingOptions>
      {(options) =>
        options.length > 0 && <ChipsField multiple hint={t('common.allBuildingsHint')} options={options} {...props} />
      }
    </BuildingOptions>
  );
}

/** The fields `building` and `number`. */
export function UnitFields({ complexId }: { complexId?: string }): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const empty: StateCardProps = {
    icon: 'office-building-outline',
    tone: 'neutral',
    title: t('common.noBuildings'),
    message: isManager ? undefined : t('common.noBuildingsHint'),
    action: isManager ? { label: t('units.add'), onPress: () => router.push('/manager/units') } : undefined,
  };
  return (
    <BuildingOptions complexId={complexId} empty={empty}>
      {(options) => (
        <FieldRow>
          <SelectField name="building" label={t('common.building')} options={options} />
          <TextField
            name="number"
            label={t('common.unitNumber')}
            placeholder="1203"
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            maxLength={20}
          />
        </FieldRow>
      )}
    </BuildingOptions>
  );
}
