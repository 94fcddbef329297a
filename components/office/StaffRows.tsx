import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, IconButton, Row, useDialogs } from '@/components/ui';
import type { StaffInvitation, StaffMember } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useRemoveStaffMember, useRevokeStaffInvitation } from '@/lib/hooks/use-invitations';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatPhone } from '@/lib/utils/phone';

export function StaffMemberRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { id, name, role, phone } = member;
  const isSelf = useProfile().membership?.id === id;
  const remove = useRemoveStaffMember(id);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('office.staff.removeTitle', { name }),
      message: t(isSelf ? 'office.staff.removeSelfMessage' : 'office.staff.removeMessage'),
      confirmLabel: t('office.staff.remove'),
      destructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  return (
    <Row
      leading={<Avatar name={name} />}
      title={isSelf ? `${name} (${t('my.household.me')})` : name}
      subtitle={`${t(`office.staff.roles.${role}`)} · ${formatPhone(phone)}`}
      trailing={
        <IconButton
          plain
          icon="account-remove-outline"
          label={t('office.staff.removeLabel', { name })}
          disabled={remove.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

export function StaffInvitationRow({ invitation }: { invitation: StaffInvitation }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const revoke = useRevokeStaffInvitation(invitation.id);

  async function confirmRevocation(): Promise<void> {
    const options = {
      title: t('office.staff.revokeTitle'),
      message: t('office.staff.revokeMessage'),
      confirmLabel: t('office.staff.revoke'),
    };
    if (await confirmAction({ ...options, destructive: true })) revoke.mutate();
  }

  return (
    <Row
      icon="ticket-confirmation-outline"
      tone="warning"
      title={t(`office.staff.roles.${invitation.role}`)}
      subtitle={t('invitations.expiresOn', { date: formatter.formatDateTime(invitation.expiresAt) })}
      trailing={
        <Button
          variant="link"
          label={t('office.staff.revoke')}
          loading={revoke.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
