import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CouponCard } from '@/components/nearby/CouponCard';
import { formatPlaceSummary } from '@/components/nearby/place-summary';
import {
  Button,
  Card,
  Icon,
  IconButton,
  type IconName,
  QueryGate,
  Screen,
  Section,
  SkeletonCards,
  StateCard,
  Text,
} from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { PlaceDetail } from '@/lib/api/generated/madang.schemas';
import { useClaimedCoupons } from '@/lib/hooks/use-coupons';
import { useDistanceOrigin } from '@/lib/hooks/use-distance-origin';
import { useDeletePlace, usePlace } from '@/lib/hooks/use-places';
import { useProfile } from '@/lib/hooks/use-profile';
import { dialNumber } from '@/lib/utils/dialer';
import { navigateBack } from '@/lib/utils/navigation';
import { addDistance } from '@/lib/utils/proximity';

function DetailLine({ icon, text, hint }: { icon: IconName; text: string; hint?: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="textSecondary" />
      <View className="flex-1">
        <Text selectable>{text}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
    </View>
  );
}

function PlaceScreen({ place, coupons, onRefresh }: PlaceDetail & { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const origin = useDistanceOrigin();
  const deletion = useDeletePlace();
  const addCoupon = {
    label: t('coupons.create'),
    onPress: () => router.push(`/manager/coupons/new?placeId=${place.id}`),
  };
  return (
    <Screen
      title={place.name}
      subtitle={formatPlaceSummary(addDistance(place, origin.coordinates))}
      actions={
        isManager && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('nearby.edit')}
              onPress={() => router.push(`/manager/places/${place.id}`)}
            />
            <RemovalButton
              title={t('nearby.deleteTitle')}
              message={t('nearby.deleteMessage')}
              onConfirm={() => deletion.mutate(place.id, { onSuccess: navigateBack })}
            />
          </>
        )
      }
      footer={
        place.phone !== '' && (
          <Button icon="phone-outline" label={t('nearby.call')} onPress={() => dialNumber(place.phone)} />
        )
      }
      onRefresh={onRefresh}
    >
      <Card>
        <DetailLine icon="map-marker-outline" text={place.address} />
        <DetailLine icon="clock-outline" text={place.hours} hint={t('nearby.hoursHint')} />
        <DetailLine icon="phone-outline" text={place.phone} />
      </Card>
      {(isManager || coupons.length > 0) && (
        <Section title={t('coupons.section')} action={isManager ? addCoupon : undefined}>
          {coupons.length === 0 && <StateCard icon="ticket-percent-outline" tone="neutral" title={t('coupons.none')} />}
          {coupons.map((coupon) => (
            <CouponCard key={coupon.id} coupon={coupon} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export default function PlaceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlace(id);
  // Keeps the stored list current, so that a coupon claimed here can be shown offline.
  useClaimedCoupons(useProfile().access !== 'manager');
  return (
    <QueryGate query={query} title={t('nearby.title')} skeleton={<SkeletonCards count={2} />}>
      {(detail) => <PlaceScreen {...detail} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
