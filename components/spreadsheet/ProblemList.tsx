import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, Section } from '@/components/ui';
import type { SpreadsheetProblem } from '@/lib/api/generated/madang.schemas';
import { findTranslation } from '@/lib/i18n';

const PAGE_SIZE = 10;

function ProblemRow({ problem }: { problem: SpreadsheetProblem }): ReactElement {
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
    />
  );
}

type Props = {
  /** Each `code` is translated under `errors` in any locale file. */
  problems: SpreadsheetProblem[];
  /** The number of problems in the file, when the server sent only the first ones. */
  totalCount?: number;
};

export function ProblemList({ problems, totalCount = problems.length }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;
  return (
    <Section title={t('spreadsheet.problemCount', { count: totalCount })}>
      <RowGroup>
        {problems.slice(0, visibleCount).map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </RowGroup>
      {visibleCount < problems.length && (
        <Button
          variant="neutral"
          label={t('common.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
