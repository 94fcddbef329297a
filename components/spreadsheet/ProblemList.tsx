import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/components/ui';
import type { SpreadsheetProblem } from '@/lib/api/generated/madang.schemas';
import { findTranslation } from '@/lib/i18n';

import { ExpandableRows } from './ExpandableRows';

function ProblemRow({ problem, action }: { problem: SpreadsheetProblem; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { row, column, code, value, expected } = problem;
  const details = [
    findTranslation('errors', code) ?? t('common.validation.invalid'),
    value && t('spreadsheet.actualValue', { value }),
    expected && t('spreadsheet.expectedValue', { value: expected }),
  ];
  return (
    <Row
      icon="alert-circle-outline"
      tone="danger"
      title={[t('spreadsheet.row', { row }), column].filter(Boolean).join(' · ')}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={action}
    />
  );
}

type Props = {
  /** Each `code` is translated under `errors` in any locale file. */
  problems: SpreadsheetProblem[];
  /** The number of problems in the file, when the server sent only the first ones. */
  totalCount?: number;
  renderAction?: (problem: SpreadsheetProblem) => ReactNode;
};

export function ProblemList({ problems, totalCount = problems.length, renderAction }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  return (
    <Section title={t('spreadsheet.problemCount', { count: totalCount })}>
      <ExpandableRows
        items={problems}
        renderRow={(problem, index) => <ProblemRow key={index} problem={problem} action={renderAction?.(problem)} />}
      />
    </Section>
  );
}
