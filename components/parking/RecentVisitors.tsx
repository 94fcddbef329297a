import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import type { RecentVisitor } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { useSaveVisitorPass } from '@/lib/hooks/use-visitors';
import { joinClasses } from '@/lib/utils/class-names';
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
  const isLargeText = useLargeText();
  if (visitors.length === 0) return null;
  return (
    <Card flush className="px-4 pt-3">
      <Text strong role="heading" variant="secondary" color="text">
        {t('parking.visitors.recent')}
      </Text>
      {visitors.map((visitor, index) => (
        <View
          key={visitor.plate}
          className={joinClasses(
            'flex-row flex-wrap items-center justify-between gap-x-3 py-2.5',
            index > 0 && 'border-t border-border',
          )}
        >
          <View className={joinClasses('items-start gap-1', isLargeText ? 'basis-full' : 'flex-1')}>
            <Plate plate={visitor.plate} />
            <Text variant="caption">
              {[visitor.memo, t('parking.nightCount', { count: visitor.nights })].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <RegisterAgainButton visitor={visitor} variant="link" label={t('parking.visitors.registerToday')} />
        </View>
      ))}
    </Card>
  );
}
