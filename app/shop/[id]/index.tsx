import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DealPhoto, DealPrice, DealSkeleton } from '@/components/shop/DealCard';
import { Button, Card, IconButton, KeyValueRow, QueryGate, RowGroup, Screen, StateCard, Text } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import { hasErrorCode } from '@/lib/api/error';
import type { Deal } from '@/lib/api/generated/madang.schemas';
import { useDeal, useDeleteDeal } from '@/lib/hooks/use-deals';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { getSecureHost } from '@/lib/utils/checkout-url';
import { navigateBack } from '@/lib/utils/navigation';

function DealDetail({ deal, onRefresh }: { deal: Deal; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const deletion = useDeleteDeal();
  return (
    <Screen
      title={deal.title}
      subtitle={t(`shop.kinds.${deal.kind}`)}
      onRefresh={onRefresh}
      actions={
        isManager && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => router.push(`/manager/deals/${deal.id}`)}
            />
            <RemovalButton
              title={t('shop.deleteTitle')}
              message={t('shop.deleteMessage')}
              onConfirm={() => deletion.mutate(deal.id, { onSuccess: navigateBack })}
            />
          </>
        )
      }
      footer={
        <>
          <Text variant="caption" className="text-center">
            {t('shop.sellerNotice')}
          </Text>
          <Button label={t('shop.buy')} onPress={() => router.push(`/shop/${deal.id}/checkout`)} />
        </>
      }
    >
      <Card flush>
        <DealPhoto deal={deal} />
        <View className="p-4">
          <DealPrice deal={deal} variant="title" />
        </View>
      </Card>
      {deal.description !== '' && (
        <Card>
          <Text selectable>{deal.description}</Text>
        </Card>
      )}
      <RowGroup>
        <KeyValueRow label={t('shop.seller')} value={getSecureHost(deal.checkoutUrl) ?? ''} />
        <KeyValueRow label={t('shop.endDate')} value={t('shop.until', { date: formatter.formatDate(deal.endDate) })} />
      </RowGroup>
    </Screen>
  );
}

export default function DealRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDeal(id);

  // A notification outlives its deal.
  if (hasErrorCode(query.error, 'not_found')) {
    const action = { label: t('shop.browse'), onPress: () => router.dismissTo('/shop') };
    return (
      <Screen title={t('shop.title')}>
        <StateCard icon="clock-outline" tone="neutral" title={t('shop.endedTitle')} action={action} />
      </Screen>
    );
  }
  return (
    <QueryGate query={query} title={t('shop.title')} skeleton={<DealSkeleton />}>
      {(deal) => <DealDetail deal={deal} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
