import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationSheet } from '@/components/office/InvitationSheet';
import { StaffInvitationRow, StaffMemberRow } from '@/components/office/StaffRows';
import { Button, type IconName, QueryState, RowGroup, Screen, Section, useDialogs } from '@/components/ui';
import { StaffRole } from '@/lib/api/generated/madang.schemas';
import { useInviteStaffMember, useStaff } from '@/lib/hooks/use-invitations';

const roleIcons: Record<StaffRole, IconName> = { manager: 'account-tie-outline', guard: 'shield-account-outline' };

export default function StaffRoute(): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const staff = useStaff();
  const invite = useInviteStaffMember();

  function chooseRole(): void {
    showActions({
      title: t('office.staff.invite'),
      actions: Object.values(StaffRole).map((role) => ({
        label: t(`office.staff.roles.${role}`),
        description: t(`office.staff.duties.${role}`),
        icon: roleIcons[role],
        onPress: () => invite.mutate(role),
      })),
    });
  }

  return (
    <Screen
      title={t('office.staff.title')}
      subtitle={t('office.staff.subtitle')}
      onRefresh={staff.refetch}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('office.staff.invite')}
          loading={invite.isPending}
          onPress={chooseRole}
        />
      }
    >
      <QueryState query={staff}>
        {({ members, invitations }) => (
          <>
            <RowGroup>
              {members.map((member) => (
                <StaffMemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
            {invitations.length > 0 && (
              <Section title={t('office.staff.openInvitations')}>
                <RowGroup>
                  {invitations.map((invitation) => (
                    <StaffInvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryState>
      {invite.data && (
        <InvitationSheet
          title={t('office.staff.invitationTitle', { role: t(`office.staff.roles.${invite.data.role}`) })}
          code={invite.data.code}
          expiresAt={invite.data.expiresAt}
          onClose={invite.reset}
        />
      )}
    </Screen>
  );
}
