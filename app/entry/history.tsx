import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessLogRow } from '@/components/doors/AccessLogRow';
import { ListScreen } from '@/components/ui';
import { useOwnAccessLog } from '@/lib/hooks/use-doors';

export default function EntryHistoryRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('doors.history.title')}
      subtitle={t('doors.history.subtitle')}
      query={useOwnAccessLog()}
      renderItem={(entry) => <AccessLogRow entry={entry} />}
      empty={{ icon: 'history', title: t('doors.history.emptyTitle'), message: t('doors.history.emptyMessage') }}
    />
  );
}
