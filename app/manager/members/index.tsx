import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/components/members/MemberRow';
import { isSelectable, MAX_SELECTION_SIZE, MemberOption, SelectionFooter } from '@/components/members/MemberSelection';
import { RequestCard } from '@/components/members/RequestCard';
import { Button, FilterChips, IconButton, ListScreen, SearchBar, SkeletonCards } from '@/components/ui';
import { type Member, MemberFilter } from '@/lib/api/generated/madang.schemas';
import { useMemberCounts, useMembers } from '@/lib/hooks/use-members';

export default function MembersRoute(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MemberFilter>('pending');
  const [search, setSearch] = useState('');
  // Undefined outside the selection mode.
  const [checkedIds, setCheckedIds] = useState<string[]>();
  const members = useMembers(filter, search);
  const counts = useMemberCounts().data;

  const bulkFilter = filter === 'pending' || filter === 'unconfirmed' ? filter : undefined;
  const selectableIds = (members.data ?? []).filter(isSelectable).map(({ id }) => id);
  // A member that the search hides, or that someone else has decided, drops out of the selection.
  const selectedIds = selectableIds.filter((id) => checkedIds?.includes(id)).slice(0, MAX_SELECTION_SIZE);
  const stopSelecting = (): void => setCheckedIds(undefined);

  function changeFilter(next: MemberFilter): void {
    setFilter(next);
    stopSelecting();
  }

  function renderMember(member: Member): ReactElement {
    if (!checkedIds)
      return filter === 'pending' ? <RequestCard key={member.id} member={member} /> : <MemberRow member={member} />;
    const isSelected = selectedIds.includes(member.id);
    const toggledIds = isSelected ? selectedIds.filter((id) => id !== member.id) : [...selectedIds, member.id];
    return <MemberOption member={member} isSelected={isSelected} onPress={() => setCheckedIds(toggledIds)} />;
  }

  function renderFooter(): ReactElement | undefined {
    if (!bulkFilter) return undefined;
    if (checkedIds)
      return (
        <SelectionFooter
          filter={bulkFilter}
          ids={selectedIds}
          onSelectAll={() => setCheckedIds(selectableIds)}
          onDone={stopSelecting}
        />
      );
    if (selectableIds.length < 2) return undefined;
    return (
      <Button
        variant="soft"
        icon="checkbox-multiple-marked-outline"
        label={t('members.select')}
        onPress={() => setCheckedIds([])}
      />
    );
  }

  return (
    <ListScreen
      layout={filter === 'pending' || checkedIds ? 'cards' : 'rows'}
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      actions={checkedIds && <IconButton icon="close" label={t('members.stopSelecting')} onPress={stopSelecting} />}
      header={
        <>
          <SearchBar placeholder={t('members.searchPlaceholder')} onSearch={setSearch} />
          <FilterChips
            value={filter}
            onChange={changeFilter}
            options={Object.values(MemberFilter).map((value) => ({
              value,
              label: t(`members.statuses.${value}`),
              count: counts?.[value],
            }))}
          />
        </>
      }
      footer={renderFooter()}
      skeleton={filter === 'pending' ? <SkeletonCards /> : undefined}
      query={members}
      renderItem={renderMember}
      search={search}
      empty={{
        icon: 'account-check-outline',
        title: t(`members.empty.${filter}`),
        action:
          counts?.verified === 0
            ? { label: t('invitations.create'), onPress: () => router.push('/manager/invitations') }
            : undefined,
      }}
    />
  );
}
