import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Row, Text, useDialogs } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveMember, useRejectMember } from '@/lib/hooks/use-members';

export function MemberCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { promptText } = useDialogs();
  const approve = useApproveMember();
  const reject = useRejectMember(member.id);

  function promptRejection(): void {
    void promptText({
      title: t('members.rejectTitle', { name: member.name }),
      message: t('members.rejectMessage'),
      inputLabel: t('members.reason'),
      maxLength: 300,
      confirmLabel: t('members.reject'),
      destructive: true,
      onSubmit: reject.mutateAsync,
    });
  }

  return (
    <Card flush className="px-4">
      <Row
        leading={<Avatar name={member.name} />}
        title={formatter.formatUnit(member.unit)}
        subtitle={`${member.name} · ${member.phone}`}
        value={formatter.formatAge(member.createdAt)}
      />
      {member.rejectionReason && (
        <Text variant="secondary" className="pb-4">
          {member.rejectionReason}
        </Text>
      )}
      {member.status === 'pending' && (
        <View className="flex-row gap-2 pb-4">
          <Button variant="neutral" label={t('members.reject')} onPress={promptRejection} className="flex-1" />
          <Button
            variant="soft"
            label={t('members.approve')}
            loading={approve.isPending}
            onPress={() => approve.mutate(member.id)}
            className="flex-1"
          />
        </View>
      )}
    </Card>
  );
}
