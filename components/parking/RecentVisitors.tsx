import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import type { RecentVisitor } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveVisitorPass } from '@/lib/hooks/use-visitors';
import { navigateBack } from '@/lib/utils/navigation';

import { Plate } from './Plate';

type ButtonProps = { visitor: RecentVisitor; label: string; variant: 'soft' | 'link' };

/** Registers `visitor` from today with one tap, and leaves the screen. */
export function RegisterAgainButton({ visitor, ...props }: ButtonProps): ReactElement {
  const formatter = useFormatter();
  const save = useSaveVisitorPass();
  function registerVisitor(): void {
    // The refetch removes this visitor from the list, and callbacks of `mutate` do not run after an unmount.
    save.mutateAsync({ ...visitor, visitDate: formatter.getToday() }).then(navigateBack, () => undefined);
  }
  return <Button {...props} loading={save.isPending} onPress={registerVisitor} />;
}

export function RecentVisitors({ visitors }: { visitors: RecentVisitor[] }): ReactElement | null {
  const { t } = useTranslation();
  if (visitors.length === 0) return null;
  return (
    <Card flush className="px-4 pb-1 pt-3">
      <Text strong role="heading" variant="secondary" color="text">
        {t('parking.visitors.recent')}
      </Text>
      {visitors.map((visitor) => (
        <View key={visitor.plate} className="flex-row flex-wrap items-center gap-x-2.5 py-0.5">
          <Plate plate={visitor.plate} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {[t('parking.nightCount', { count: visitor.nights }), visitor.memo].filter(Boolean).join(' · ')}
          </Text>
          <RegisterAgainButton visitor={visitor} variant="link" label={t('parking.visitors.registerToday')} />
        </View>
      ))}
    </Card>
  );
}
