import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, QueryState, RowGroup, Section, Touchable } from '@/components/ui';
import { usePlateCandidates } from '@/lib/hooks/use-gates';

import { Plate } from './Plate';

export function PlateCandidates({
  digits,
  onSelect,
}: {
  digits: string;
  onSelect: (plate: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('parking.check.candidates', { digits })}>
      <QueryState
        query={usePlateCandidates(digits)}
        empty={{
          icon: 'car-search-outline',
          tone: 'neutral',
          title: t('common.noResults'),
          message: t('parking.check.noCandidates'),
        }}
      >
        {(plates) => (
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
        )}
      </QueryState>
    </Section>
  );
}
