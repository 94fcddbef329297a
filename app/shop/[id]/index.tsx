import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DealCard } from '@/components/shop/DealCard';
import { Button, Card, IconButton, KeyValueRow, QueryGate, RowGroup, Screen, Text } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { Deal } from '@/lib/api/generated/madang.schemas';
import { useDeal, useDeleteDeal } from '@/lib/hooks/use-deals';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { getSecureHost } from '@/lib/utils/checkout-url';
import { navigateBack } from '@/lib/utils/navigation';

function DealDetail({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const deletion = useDeleteDeal();
  return (
    <Screen
      title={t(`shop.kinds.${deal.kind}`)}
      actions={
        isManager && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => router.push(`/manager/deals/${deal.id}`)}
            />
            <RemovalButton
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
      <DealCard deal={deal} />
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
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useDeal(id)}>{(deal) => <DealDetail deal={deal} />}</QueryGate>;
}
