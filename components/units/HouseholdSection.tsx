import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationSheet } from '@/components/office/InvitationSheet';
import { Button, Callout, Row, RowGroup, Section, useDialogs } from '@/components/ui';
import type { UnitDetail, UnitHousehold } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCancelMoveOut, useMoveOut } from '@/lib/hooks/use-households';
import { useInviteHousehold, usePrintInvitations } from '@/lib/hooks/use-invitations';
import { getMonthOf } from '@/lib/utils/dates';

import { HouseholdMemberRow } from './HouseholdMemberRow';

export function HouseholdSection({ unit, household }: { unit: UnitDetail; household: UnitHousehold }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const { id, status, moveInDate, moveOutDate } = household;
  const moveOut = useMoveOut({ kind: 'household', id });
  const cancelMoveOut = useCancelMoveOut({ kind: 'household', id });
  const invite = useInviteHousehold(id);
  const print = usePrintInvitations();
  const batch = invite.data;
  const subject = formatter.formatUnit(unit);
  const isCurrent = status === 'current';
  const hasOnlyFormerMembers = household.hadMembers && household.members.length === 0;

  function formatMoveIn(): string {
    if (!moveInDate) return t('households.moveInUnknown');
    return isCurrent ? formatter.formatMonth(getMonthOf(moveInDate)) : formatter.formatDate(moveInDate);
  }

  async function confirmInvitation(): Promise<void> {
    const options = {
      title: t('households.inviteTitle'),
      message: t(hasOnlyFormerMembers ? 'households.formerMembersWarning' : 'households.inviteMessage'),
      confirmLabel: t('common.continue'),
    };
    if (await confirmAction(options)) invite.mutate();
  }

  async function confirmMoveInCancellation(): Promise<void> {
    const label = t('households.cancelMoveIn');
    if (
      await confirmAction({
        title: label,
        message: t('households.cancelMoveInMessage'),
        confirmLabel: label,
        destructive: true,
      })
    )
      moveOut.mutate({});
  }

  return (
    <Section title={t(`households.statuses.${status}`)}>
      {moveOutDate && (
        <Callout
          tone="warning"
          icon="truck-outline"
          message={t('members.endsOn', { date: formatter.formatDate(moveOutDate) })}
        />
      )}
      {hasOnlyFormerMembers && <Callout tone="warning" message={t('households.formerMembersWarning')} />}
      <RowGroup>
        {household.members.length === 0 && (
          <Row icon="account-off-outline" tone="neutral" title={t('members.noMembers')} />
        )}
        {household.members.map((member) => (
          <HouseholdMemberRow key={member.id} member={member} moveOutDate={moveOutDate} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          icon="calendar-month-outline"
          tone="info"
          title={t('households.moveIn')}
          value={formatMoveIn()}
          onPress={() =>
            router.push({ pathname: '/manager/households/move-in', params: { id, subject, status, date: moveInDate } })
          }
        />
        <Row icon="qrcode" title={t('households.invite')} onPress={confirmInvitation} />
        {isCurrent && household.members.length > 0 && (
          <Row
            icon="swap-horizontal"
            tone="warning"
            title={t('households.transfer')}
            onPress={() => router.push({ pathname: '/manager/households/transfer', params: { id, subject } })}
          />
        )}
        {moveOutDate && (
          <Row
            icon="undo"
            tone="neutral"
            title={t('households.cancelMoveOut')}
            trailing={false}
            onPress={cancelMoveOut.mutate}
          />
        )}
        <Row
          icon="exit-to-app"
          tone="danger"
          titleColor="danger"
          title={t(isCurrent ? 'households.moveOut' : 'households.cancelMoveIn')}
          onPress={
            isCurrent
              ? () =>
                  router.push({ pathname: '/manager/households/move-out', params: { kind: 'household', id, subject } })
              : confirmMoveInCancellation
          }
        />
      </RowGroup>
      {batch?.items[0] && (
        <InvitationSheet title={subject} code={batch.items[0].code} expiresAt={batch.expiresAt} onClose={invite.reset}>
          <Button
            icon="printer-outline"
            label={t('invitations.print')}
            loading={print.isPending}
            onPress={() => print.mutate(batch)}
          />
        </InvitationSheet>
      )}
    </Section>
  );
}
