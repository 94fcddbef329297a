import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, OptionCard, ProgressBar, Text } from '@/components/ui';
import type { FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { BookingBadge } from './BookingBadge';
import { formatTimeRange, isUpcoming, type SessionState } from './sessions';

const NEARLY_FULL_RATIO = 0.8;

type Props = { session: FacilitySession; state: SessionState };

function isNearlyFull({ bookedCount, capacity }: FacilitySession): boolean {
  return bookedCount / capacity >= NEARLY_FULL_RATIO;
}

export function SessionBadge({ session, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { booking, capacity, bookedCount, waitingCount } = session;
  if (booking) return <BookingBadge status={booking.status} position={session.waitlistPosition} />;
  switch (state) {
    case 'cancelled':
      return <Badge tone="neutral" label={t('facilities.sessionCancelled')} />;
    case 'started':
    case 'notOpen':
      return <Badge tone="neutral" label={t(`facilities.${state}`)} />;
    case 'full':
      return (
        <Badge
          tone="danger"
          label={waitingCount > 0 ? t('facilities.fullWithWaiting', { count: waitingCount }) : t('facilities.full')}
        />
      );
    case 'available':
      return (
        <Badge
          tone={isNearlyFull(session) ? 'warning' : 'success'}
          label={t('facilities.seatsLeft', { count: capacity - bookedCount })}
        />
      );
  }
}

export function CapacityBar({ session, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { bookedCount, capacity, cancellationReason } = session;
  if (state === 'cancelled') return <Text variant="secondary">{cancellationReason}</Text>;
  const availableTone = isNearlyFull(session) ? 'warning' : 'primary';
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          value={bookedCount}
          max={capacity}
          label={t('facilities.seats')}
          tone={state === 'available' ? availableTone : 'neutral'}
        />
      </View>
      <Text tabular variant="caption" className="min-w-12 text-right">{`${bookedCount} / ${capacity}`}</Text>
    </View>
  );
}

/** A session that a resident can select. */
export function SessionOption({
  isSelected,
  onSelect,
  ...props
}: Props & { isSelected: boolean; onSelect: () => void }): ReactElement {
  return (
    <OptionCard
      title={formatTimeRange(useFormatter(), props.session)}
      badge={<SessionBadge {...props} />}
      isSelected={isSelected}
      disabled={!isUpcoming(props.state)}
      onPress={onSelect}
    >
      <CapacityBar {...props} />
    </OptionCard>
  );
}

/** A session that opens its attendee list. */
export function SessionLink(props: Props): ReactElement {
  return (
    <Card onPress={() => router.push(`/manager/sessions/${props.session.id}`)}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text strong tabular>
            {formatTimeRange(useFormatter(), props.session)}
          </Text>
          <SessionBadge {...props} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <CapacityBar {...props} />
    </Card>
  );
}
