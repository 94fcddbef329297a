import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveInMonthForm } from '@/components/members/MoveInMonthForm';
import { AccessGate } from '@/components/shell/AccessGate';
import { useDeclareMoveInMonth } from '@/lib/hooks/use-households';

export default function OwnMoveInRoute(): ReactElement {
  const { t } = useTranslation();
  const declare = useDeclareMoveInMonth();
  return (
    <AccessGate access={['resident']}>
      <MoveInMonthForm
        title={t('my.household.moveInTitle')}
        subtitle={t('my.household.moveInMessage')}
        summary={t('my.household.moveInSummary')}
        onSave={declare.mutateAsync}
      />
    </AccessGate>
  );
}
