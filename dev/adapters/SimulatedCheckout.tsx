import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, StateCard, Text } from '@/components/ui';
import type { CheckoutViewProps } from '@/lib/adapters/types/checkout';

/** Loads nothing. Its buttons raise the events of a real seller's page. */
export function SimulatedCheckout({ url, onNavigate, onBlocked, onError }: CheckoutViewProps): ReactElement {
  return (
    <View className="gap-3 p-4">
      <StateCard icon="web" tone="neutral" title="Simulated seller page" />
      <Text variant="caption" numberOfLines={1}>
        {url}
      </Text>
      <Button
        variant="neutral"
        label="Redirect to the payment host"
        onPress={() => onNavigate('https://pay.example.test/order')}
      />
      <Button variant="neutral" label="Follow an insecure link" onPress={onBlocked} />
      <Button variant="neutral" label="Fail to load" onPress={onError} />
    </View>
  );
}
