import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Skeleton } from '@/components/ui';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { ChipsField, SelectField } from './ChoiceFields';
import type { FieldProps } from './FieldFrame';
import { FieldRow } from './FieldRow';
import { TextField } from './TextField';

type OptionsProps = { complexId?: string; children: (options: { value: string; label: string }[]) => ReactNode };

function BuildingOptions({ complexId, children }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <QueryState
      query={useBuildings(complexId)}
      skeleton={<Skeleton className="h-[76px]" />}
      empty={{ icon: 'office-building-outline', tone: 'neutral', title: t('common.noBuildings') }}
    >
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
      {(options) => <ChipsField multiple hint={t('common.allBuildingsHint')} options={options} {...props} />}
    </BuildingOptions>
  );
}

/** The fields `building` and `number`. */
export function UnitFields({ complexId }: { complexId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <BuildingOptions complexId={complexId}>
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
