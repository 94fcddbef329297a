import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroup, Section, Text } from '@/components/ui';
import type { RecentVisitor } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveVisitorPass } from '@/lib/hooks/use-visitors';
import { navigateBack } from '@/lib/utils/navigation';

import { Plate } from './Plate';

/** Registers `visitor` from today with one tap, and leaves the screen. */
export function RegisterAgainButton({ visitor, label }: { visitor: RecentVisitor; label: string }): ReactElement {
  const formatter = useFormatter();
  const save = useSaveVisitorPass();
  function registerVisitor(): void {
    // The refetch removes this visitor from the list, and callbacks of `mutate` do not run after an unmount.
    save.mutateAsync({ ...visitor, visitDate: formatter.getToday() }).then(navigateBack, () => undefined);
  }
  return <Button variant="soft" label={label} loading={save.isPending} onPress={registerVisitor} />;
}

export function RecentVisitors({ visitors }: { visitors: RecentVisitor[] }): ReactElement | null {
  const { t } = useTranslation();
  if (visitors.length === 0) return null;
  return (
    <Section title={t('parking.visitors.recent')}>
      <RowGroup>
        {visitors.map((visitor) => (
          <View key={visitor.plate} className="flex-row items-center gap-3 py-3">
            <View className="flex-1 items-start gap-1">
              <Plate plate={visitor.plate} />
              <Text variant="caption">
                {[visitor.memo, t('parking.nightCount', { count: visitor.nights })].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <RegisterAgainButton visitor={visitor} label={t('parking.visitors.registerToday')} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
