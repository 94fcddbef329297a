import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, QueryGate, SkeletonText, StateCard, Text } from '@/components/ui';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAdapters } from '@/lib/adapters';
import { useDeal } from '@/lib/hooks/use-deals';
import { showBanner } from '@/lib/utils/banner';
import { getSecureHost } from '@/lib/utils/checkout-url';

/** A long host is cut at its start, since its end identifies the owner. */
function HostBar({ url }: { url: string }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center justify-center gap-1.5 rounded-control bg-surfaceMuted px-3">
      <Icon name="lock-outline" size={16} color="textSecondary" />
      <Text
        strong
        variant="secondary"
        color="text"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {getSecureHost(url)}
      </Text>
    </View>
  );
}

function Checkout({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { CheckoutView } = useAdapters();
  const { bottom } = useSafeAreaInsets();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [hasFailed, setFailed] = useState(false);

  function reloadPage(): void {
    setCurrentUrl(url);
    setFailed(false);
  }

  function openInBrowser(): void {
    openURL(url).catch(() => showBanner('danger', t('shop.checkout.failed')));
  }

  return (
    <ScreenFrame
      headerCenter={<HostBar url={currentUrl} />}
      actions={<IconButton icon="open-in-new" label={t('shop.checkout.openInBrowser')} onPress={openInBrowser} />}
    >
      <View className="flex-1 border-t border-border" style={{ paddingBottom: bottom }}>
        {hasFailed ? (
          <View className="p-4">
            <StateCard
              icon="web-off"
              tone="danger"
              title={t('shop.checkout.failed')}
              action={{ label: t('common.retry'), onPress: reloadPage }}
            />
          </View>
        ) : (
          <CheckoutView
            url={url}
            onNavigate={setCurrentUrl}
            onBlocked={() => showBanner('warning', t('shop.checkout.blocked'))}
            onError={() => setFailed(true)}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

/** The URL comes from the deal and not from the route, so a deep link cannot open an arbitrary page. */
export default function CheckoutRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useDeal(id)} title={t('shop.title')} skeleton={<SkeletonText />}>
      {(deal) => <Checkout url={deal.checkoutUrl} />}
    </QueryGate>
  );
}
