import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListScreen, Row, SearchBar } from '@/components/ui';
import { useAuditEntries } from '@/lib/hooks/use-audit-entries';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { findTranslation } from '@/lib/i18n';

export default function AuditRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title={t('office.audit.title')}
      subtitle={t('office.audit.subtitle')}
      header={<SearchBar placeholder={t('office.audit.searchPlaceholder')} onSearch={setSearch} />}
      query={useAuditEntries(search)}
      renderItem={({ action, subject, actorName, createdAt }) => (
        <Row
          leading={<Avatar name={actorName} />}
          title={findTranslation('auditActions', action) ?? action}
          subtitle={[subject, `${actorName} · ${formatter.formatDateTime(createdAt)}`].filter(Boolean).join('\n')}
        />
      )}
      search={search}
      empty={{ icon: 'history', title: t('office.audit.empty') }}
    />
  );
}
