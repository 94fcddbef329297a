import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CountBadge, IconChip, Text, Touchable } from '@/components/ui';
import { features } from '@/lib/features';
import { useProfile } from '@/lib/hooks/use-profile';

type Props = {
  /** Unread notifications by the first segment of their link. */
  unreadCounts: Record<string, number>;
};

export function ShortcutGrid({ unreadCounts }: Props): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const shortcuts = features
    .flatMap((feature) => feature.shortcuts ?? [])
    .filter((shortcut) => shortcut.access.includes(access));
  return (
    <Card flush className="flex-row flex-wrap p-2">
      {shortcuts.map(({ href, label, icon, tone }) => (
        <Touchable key={href} onPress={() => router.push(href)} className="w-1/4 items-center gap-1.5 py-2.5">
          <View>
            <IconChip icon={icon} tone={tone} size={46} />
            <CountBadge count={unreadCounts[href.split('/')[1] ?? ''] ?? 0} />
          </View>
          <Text variant="caption" color="text" className="text-center">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
