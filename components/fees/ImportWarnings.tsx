import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/spreadsheet/ExpandableRows';
import { Row, Section } from '@/components/ui';
import type { FeeImport, FeeWarning } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

const LISTED_UNIT_COUNT = 6;

function WarningRow({ warning }: { warning: FeeWarning }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { code, text = '', count = 0, units = [], total = 0, previousTotal = 0 } = warning;
  const unitNames = units.slice(0, LISTED_UNIT_COUNT).map((unit) => formatter.formatUnit(unit));
  const values = {
    text: code === 'titleMonth' ? formatter.formatMonth(text) : text,
    total: formatter.formatNumber(count),
    units: unitNames.join(', ') + (count > unitNames.length ? '…' : ''),
    previous: formatter.formatAmount(previousTotal),
    current: formatter.formatAmount(total),
  };
  return (
    <Row
      icon="alert-outline"
      tone="warning"
      title={t(`feeImports.warnings.${code}.title`, values)}
      subtitle={t(`feeImports.warnings.${code}.hint`, values)}
    />
  );
}

export function ImportWarnings({ preview: { warnings, warningCount } }: { preview: FeeImport }): ReactElement | null {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Section title={t('feeImports.warningCount', { count: warningCount })}>
      <ExpandableRows items={warnings} renderRow={(warning, index) => <WarningRow key={index} warning={warning} />} />
    </Section>
  );
}
