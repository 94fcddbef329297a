import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementScreen } from '@/components/fees/StatementScreen';
import { Row, RowGroup, Section } from '@/components/ui';
import type { FeeHousehold } from '@/lib/api/generated/madang.schemas';
import { useUnitFees } from '@/lib/hooks/use-fees';
import { useFormatter } from '@/lib/hooks/use-formatter';

function HouseholdRow({
  household: { id, current, moveInDate, moveOutDate },
}: {
  household: FeeHousehold;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dates = [
    moveInDate && t('feeImports.movedIn', { date: formatter.formatDate(moveInDate, 'full') }),
    moveOutDate && t('feeImports.movedOut', { date: formatter.formatDate(moveOutDate, 'full') }),
  ];
  return (
    <Row
      icon="file-certificate-outline"
      tone={current ? 'primary' : 'neutral'}
      title={t(current ? 'feeImports.currentHousehold' : 'feeImports.formerHousehold')}
      subtitle={dates.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/manager/fees/certificates/${id}`)}
    />
  );
}

export default function UnitFeesScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    building = '',
    number = '',
    month,
  } = useLocalSearchParams<{ building?: string; number?: string; month?: string }>();
  const query = useUnitFees({ building, number });
  return (
    <StatementScreen
      showsTitle
      query={query}
      month={month}
      onMonthChange={(next) => router.setParams({ month: next })}
      title={useFormatter().formatUnit({ building, number })}
      empty={{ title: t('feeImports.noUnitStatements'), message: t('feeImports.noUnitStatementsHint') }}
    >
      <Section title={t('fees.certificate.title')}>
        <RowGroup>
          {query.data?.households.map((household) => (
            <HouseholdRow key={household.id} household={household} />
          ))}
        </RowGroup>
      </Section>
    </StatementScreen>
  );
}
