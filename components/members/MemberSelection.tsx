import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, OptionCard } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveMembers, useConfirmDeclaredRelations } from '@/lib/hooks/use-members';
import { formatPhone } from '@/lib/utils/phone';

export const MAX_SELECTION_SIZE = 100;

/** A request that needs a choice of household cannot be approved in bulk. */
export function isSelectable(member: Member): boolean {
  return member.status !== 'pending' || !member.needsHouseholdChoice;
}

type OptionProps = { member: Member; isSelected: boolean; onPress: () => void };

export function MemberOption({ member, isSelected, onPress }: OptionProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <OptionCard
      role="checkbox"
      title={`${formatter.formatUnit(member.unit)} ${member.name}`}
      description={
        isSelectable(member)
          ? `${t(`members.relations.${member.relation}`)} · ${formatPhone(member.phone)}`
          : t('members.needsDecision')
      }
      disabled={!isSelectable(member)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

type FooterProps = { filter: 'pending' | 'unconfirmed'; ids: string[]; onSelectAll: () => void; onDone: () => void };

export function SelectionFooter({ filter, ids, onSelectAll, onDone }: FooterProps): ReactElement {
  const { t } = useTranslation();
  const approve = useApproveMembers();
  const confirm = useConfirmDeclaredRelations();
  const mutation = filter === 'pending' ? approve : confirm;
  return (
    <View className="flex-row gap-2">
      <Button variant="neutral" label={t('members.selectAll')} onPress={onSelectAll} className="flex-1" />
      <Button
        label={t(`members.bulk.${filter}`, { count: ids.length })}
        disabled={ids.length === 0}
        loading={mutation.isPending}
        onPress={() => mutation.mutate(ids, { onSuccess: onDone })}
        className="flex-1"
      />
    </View>
  );
}
