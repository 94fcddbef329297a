import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Row, RowGroup, useDialogs } from '@/components/ui';
import type { PlateCheck, PlateCheckDetails } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useRequestCarMove } from '@/lib/hooks/use-gates';

import { ManualGateButtons } from './ManualGateButtons';
import { PassCard } from './PassCard';

const LISTED_UNKNOWN_COUNT = 3;

function MoveRequestButton({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const request = useRequestCarMove();

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('parking.check.moveTitle'),
      message: t('parking.check.moveMessage'),
      confirmLabel: t('parking.check.moveConfirm'),
    });
    if (isConfirmed) request.mutate({ plate });
  }

  if (request.isSuccess) return <Callout tone="success" icon="check" message={t('parking.check.moveDone')} />;
  return (
    <Button
      variant="soft"
      icon="bell-ring-outline"
      label={t('parking.check.move')}
      loading={request.isPending}
      onPress={confirmRequest}
    />
  );
}

function StaffDetails({ details }: { details: PlateCheckDetails }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { owner, passes, earlierUnknownTimes } = details;
  const unknownDays = earlierUnknownTimes
    .slice(0, LISTED_UNKNOWN_COUNT)
    .map((time) => formatter.formatDay(formatter.getDateOf(time)));
  return (
    <>
      {owner && (
        <RowGroup>
          <Row icon="home-outline" title={formatter.formatUnit(owner.unit)} subtitle={owner.model} />
        </RowGroup>
      )}
      {passes.some((pass) => pass.status === 'done') && <Callout message={t('parking.check.leftPass')} />}
      {passes.map((pass) => (
        <PassCard key={pass.id} pass={pass} />
      ))}
      {unknownDays.length > 0 && (
        <RowGroup>
          <Row
            icon="alert-outline"
            tone="warning"
            title={t('parking.check.earlierUnknown', { count: earlierUnknownTimes.length })}
            subtitle={unknownDays.join(', ')}
          />
        </RowGroup>
      )}
    </>
  );
}

/** What follows a result. `check.details` is present for staff only. */
export function PlateCheckActions({ check, onChanged }: { check: PlateCheck; onChanged: () => void }): ReactElement {
  const { t } = useTranslation();
  const { plate, result, details } = check;
  const openWithPlate = (pathname: string): void => router.push({ pathname, params: { plate } });
  return (
    <>
      {details && <StaffDetails details={details} />}
      {result !== 'unknown' && <MoveRequestButton key={plate} plate={plate} />}
      {result === 'unknown' && !details && <Callout message={t('parking.check.unknownHint')} />}
      {result === 'unknown' && details && (
        <Button
          variant="danger"
          icon="file-edit-outline"
          label={t('parking.check.complain')}
          onPress={() => openWithPlate('/complaints/new')}
        />
      )}
      {details && (
        <>
          <ManualGateButtons plate={plate} onRecorded={onChanged} />
          <RowGroup>
            {result === 'unknown' && details.passes.every((pass) => pass.overstaySince) && (
              <Row
                icon="car-arrow-right"
                tone="info"
                title={t('parking.unannounced.title')}
                onPress={() => router.replace({ pathname: '/visitors/unannounced', params: { plate } })}
              />
            )}
            <Row icon="history" title={t('parking.records.title')} onPress={() => openWithPlate('/gate-records')} />
          </RowGroup>
        </>
      )}
    </>
  );
}
