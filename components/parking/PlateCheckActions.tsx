import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import type { PlateCheck, PlateCheckDetails } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getVerdict } from '@/lib/utils/parking';

import { HouseholdCallRow } from './HouseholdCallRow';
import { ManualGateButtons } from './ManualGateButtons';
import { MoveRequestButton } from './MoveRequestButton';
import { PassCard } from './PassCard';

const LISTED_UNKNOWN_COUNT = 3;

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
          <HouseholdCallRow unit={owner.unit} subtitle={owner.model} />
        </RowGroup>
      )}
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
  const isUnauthorized = result === 'unknown' && getVerdict(check) !== 'left';
  const openWithPlate = (pathname: string): void => router.push({ pathname, params: { plate } });
  return (
    <>
      {details && <StaffDetails details={details} />}
      {details && <ManualGateButtons plate={plate} onRecorded={onChanged} />}
      {result !== 'unknown' && <MoveRequestButton key={plate} plate={plate} />}
      {(details || isUnauthorized) && (
        <RowGroup>
          {details && isUnauthorized && (
            <Row
              icon="car-arrow-right"
              tone="info"
              title={t('parkingStaff.unannounced.title')}
              onPress={() => router.replace({ pathname: '/visitors/unannounced', params: { plate } })}
            />
          )}
          {isUnauthorized && (
            <Row
              icon="file-edit-outline"
              tone="danger"
              title={t('parking.check.complain')}
              onPress={() => openWithPlate('/complaints/new')}
            />
          )}
          {details ? (
            <Row icon="history" title={t('parking.records.title')} onPress={() => openWithPlate('/gate-records')} />
          ) : (
            <Row
              icon="phone-outline"
              title={t('parking.check.callOffice')}
              subtitle={t('parking.check.callOfficeHint')}
              onPress={() => router.push('/calls')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
