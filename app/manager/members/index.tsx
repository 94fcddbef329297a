import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberCard } from '@/components/members/MemberCard';
import { FilterChips, ListScreen, SearchBar } from '@/components/ui';
import { useMembers } from '@/lib/hooks/use-members';

const statuses = ['pending', 'verified', 'rejected'] as const;

export default function MembersRoute(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof statuses)[number]>('pending');
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      layout="cards"
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      header={
        <>
          <SearchBar placeholder={t('members.searchPlaceholder')} onSearch={setSearch} />
          <FilterChips
            value={status}
            onChange={setStatus}
            options={statuses.map((value) => ({ value, label: t(`members.statuses.${value}`) }))}
          />
        </>
      }
      query={useMembers(status, search)}
      renderItem={(member) => <MemberCard member={member} />}
      empty={{ icon: 'account-check-outline', title: search ? t('common.noResults') : t(`members.empty.${status}`) }}
    />
  );
}
