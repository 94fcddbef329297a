import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media';
import { Badge, Icon, Text } from '@/components/ui';
import { ListingState } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import type { Tone } from '@/lib/theme';

const stateTones: Record<ListingState, Tone> = { onSale: 'success', reserved: 'warning', sold: 'neutral' };

export function useListingStateOptions(): { value: ListingState; label: string }[] {
  const { t } = useTranslation();
  return Object.values(ListingState).map((value) => ({ value, label: t(`market.states.${value}`) }));
}

export function ListingThumbnail({ url, size }: { url?: string; size: number }): ReactElement {
  const style = { width: size, height: size };
  if (url !== undefined) return <MediaImage thumbnail url={url} className="rounded-control" style={style} />;
  return (
    <View className="items-center justify-center rounded-control bg-surfaceMuted" style={style}>
      <Icon name="basket-outline" size={size > 60 ? 30 : 22} color="textSecondary" />
    </View>
  );
}

type PriceProps = { price: number; state?: ListingState; variant?: 'body' | 'title' };

export function ListingPrice({ price, state, variant }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      <Text strong tabular variant={variant} color={price === 0 ? 'primary' : 'text'}>
        {price === 0 ? t('market.free') : formatter.formatAmount(price)}
      </Text>
      {state && <Badge tone={stateTones[state]} label={t(`market.states.${state}`)} />}
    </View>
  );
}
