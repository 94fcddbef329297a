import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, QueryState, RowGroup, Section, SkeletonRows, Touchable } from '@/components/ui';
import { usePlateCandidates } from '@/lib/hooks/use-gates';

import { Plate } from './Plate';

type SelectionProps = { onSelect: (plate: string) => void };

function PlateRows({ plates, onSelect }: SelectionProps & { plates: string[] }): ReactElement {
  return (
    <RowGroup>
      {plates.map((plate) => (
        <Touchable
          key={plate}
          onPress={() => onSelect(plate)}
          className="min-h-14 flex-row items-center justify-between py-3"
        >
          <Plate plate={plate} />
          <Icon name="chevron-right" color="textSecondary" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

/** The result of a search by digits. */
export function PlateCandidates({ digits, onSelect }: SelectionProps & { digits: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('parking.check.candidates', { digits })}>
      <QueryState
        query={usePlateCandidates(digits)}
        skeleton={<SkeletonRows count={2} />}
        empty={{
          icon: 'car-search-outline',
          tone: 'neutral',
          title: t('common.noResults'),
          message: t('parking.check.noCandidates'),
        }}
      >
        {(plates) => <PlateRows plates={plates} onSelect={onSelect} />}
      </QueryState>
    </Section>
  );
}

type SimilarProps = SelectionProps & { digits: string; checkedPlate?: string };

/** Other known plates with the digits of a partly read or misread one. Renders nothing when there are none. */
export function SimilarPlates({ digits, checkedPlate, onSelect }: SimilarProps): ReactElement | null {
  const { t } = useTranslation();
  const plates = usePlateCandidates(digits).data?.filter((plate) => plate !== checkedPlate) ?? [];
  if (plates.length === 0) return null;
  return (
    <Section title={t('parking.check.similar')}>
      <PlateRows plates={plates} onSelect={onSelect} />
    </Section>
  );
}
