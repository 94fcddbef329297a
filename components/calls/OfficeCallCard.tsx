import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Callout, Card, Row, SkeletonCards } from '@/components/ui';
import type { CallAvailability } from '@/lib/api/generated/madang.schemas';
import { useCallAvailability, useStartCall } from '@/lib/hooks/use-calls';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { listWeekDates } from '@/lib/utils/dates';
import { dialNumber } from '@/lib/utils/dialer';

import { staffIcons } from './use-call-peer';

function CallButtons(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useStartCall();
  const buttonClasses = useLargeText() ? 'w-full' : 'grow basis-32';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="phone"
        label={t('calls.voice')}
        disabled={isPending}
        onPress={() => mutate({ video: false })}
        className={buttonClasses}
      />
      <Button
        variant="soft"
        icon="video"
        label={t('calls.video')}
        disabled={isPending}
        onPress={() => mutate({ video: true })}
        className={buttonClasses}
      />
    </View>
  );
}

function OfficeDetails({
  isOfficeOpen,
  hasRecipient,
  opensAt,
  closesAt,
  weekdays,
  phone,
}: CallAvailability): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openDays = listWeekDates(formatter.getToday())
    .filter((_, weekday) => weekdays.includes(weekday))
    .map((date) => formatter.formatWeekday(date));
  return (
    <Card flush className="px-4">
      <Row
        icon={staffIcons.manager}
        title={t('calls.staff.manager')}
        subtitle={`${openDays.join(' ')}\n${opensAt}–${closesAt}`}
        trailing={
          <Badge
            tone={isOfficeOpen ? 'success' : 'neutral'}
            label={t(isOfficeOpen ? 'calls.office.open' : 'calls.office.closed')}
          />
        }
      />
      <View className="gap-3 pb-4">
        {!hasRecipient && <Callout tone="warning" message={t('calls.errors.call_no_recipient')} />}
        {hasRecipient && !isOfficeOpen && <Callout icon={staffIcons.guard} message={t('calls.office.guardsAnswer')} />}
        {hasRecipient && <CallButtons />}
      </View>
      {phone !== '' && (
        <View className="border-t border-border">
          <Row
            icon="dialpad"
            tone="neutral"
            title={phone}
            subtitle={t('calls.office.dial')}
            onPress={() => dialNumber(phone)}
          />
        </View>
      )}
    </Card>
  );
}

/** A call does not depend on the office hours, so the buttons stay when those fail to load. */
export function OfficeCallCard(): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useCallAvailability();
  if (data) return <OfficeDetails {...data} />;
  if (isLoading) return <SkeletonCards count={1} />;
  return (
    <Card title={t('calls.staff.manager')}>
      <CallButtons />
    </Card>
  );
}
