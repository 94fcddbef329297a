import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Card, KeyValueRow, Row, RowGroup, Screen, Text, useDialogs } from '@/components/ui';
import type { VisitorPass } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { useCancelVisitorPass } from '@/lib/hooks/use-visitors';
import { navigateBack } from '@/lib/utils/navigation';

import { HouseholdCallRow } from './HouseholdCallRow';
import { ManualGateButtons } from './ManualGateButtons';
import { describeSchedule } from './pass-text';
import { PassBadge } from './PassCard';
import { Plate } from './Plate';
import { RegisterAgainButton } from './RecentVisitors';

function HouseholdActions({ pass }: { pass: VisitorPass }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const { confirmAction } = useDialogs();
  const cancel = useCancelVisitorPass();
  const kind = pass.editable ? 'pass' : 'repetition';

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`parking.visitors.cancel.${kind}.title`),
      message: t(`parking.visitors.cancel.${kind}.message`),
      confirmLabel: t(`parking.visitors.cancel.${kind}.action`),
      destructive: true,
    });
    if (isConfirmed) cancel.mutate(pass.id, { onSuccess: navigateBack });
  }

  return (
    <>
      {pass.editable && (
        <Button variant="soft" label={t('common.edit')} onPress={() => router.push(`/visitors/${pass.id}/edit`)} />
      )}
      {pass.cancellable && (
        <Button
          variant="danger"
          label={t(`parking.visitors.cancel.${kind}.action`)}
          loading={cancel.isPending}
          onPress={confirmCancellation}
        />
      )}
      {pass.lastDate < today && (
        <RegisterAgainButton
          variant="soft"
          visitor={{ plate: pass.plate, memo: pass.memo, nights: pass.nights ?? 1 }}
          label={t('parking.visitors.registerAgain')}
        />
      )}
    </>
  );
}

export function PassDetail({
  pass,
  onRefresh,
}: {
  pass: VisitorPass;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStaff = useProfile().access !== 'resident';
  const { plate, entryAt, exitAt, overstaySince } = pass;
  // A pass has only the gate events inside its validity, so an exit after it is not shown.
  const missingTime = t(pass.status === 'expired' ? 'parking.visitors.noRecordInPeriod' : 'parking.visitors.noRecord');
  const formatGateTime = (instant?: string): string => (instant ? formatter.formatDateTime(instant) : missingTime);
  return (
    <Screen
      title={t('parking.visitors.detailTitle')}
      subtitle={pass.unannounced ? t('parking.visitors.byGuard') : undefined}
      onRefresh={onRefresh}
      footer={isStaff && <ManualGateButtons plate={plate} />}
    >
      <Card flush className="items-center gap-3 px-4 py-6">
        <Plate large plate={plate} />
        {pass.memo !== '' && <Text className="text-center">{pass.memo}</Text>}
        <PassBadge pass={pass} />
      </Card>
      {overstaySince && (
        <Callout
          tone="danger"
          icon="clock-alert-outline"
          message={t('parking.visitors.overstaySince', { time: formatter.formatDateTime(overstaySince) })}
        />
      )}
      {!isStaff && pass.status === 'done' && pass.lastDate >= formatter.getToday() && (
        <Callout message={t('parking.visitors.canReturn')} />
      )}
      <RowGroup>
        {isStaff && <HouseholdCallRow unit={pass.unit} subtitle={t('parking.visitors.host')} />}
        <KeyValueRow label={t('parking.visitors.schedule')} value={describeSchedule(pass, formatter)} />
        <KeyValueRow label={t('parking.visitors.lastDate')} value={formatter.formatDate(pass.lastDate)} />
        <KeyValueRow label={t('parking.directions.entry')} value={formatGateTime(entryAt)} />
        <KeyValueRow label={t('parking.directions.exit')} value={formatGateTime(exitAt)} />
        <Row
          title={t('parking.records.title')}
          onPress={() => router.push({ pathname: '/gate-records', params: { plate } })}
        />
      </RowGroup>
      {!isStaff && <HouseholdActions pass={pass} />}
    </Screen>
  );
}
