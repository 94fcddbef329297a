import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShortcutGroup, ShortcutTile } from '@/components/home/ShortcutTile';
import { Button, Card, Icon, type IconName, Screen, Text } from '@/components/ui';
import type { Shortcut } from '@/lib/features/types';
import { MAX_PINNED_COUNT, useShortcuts } from '@/lib/hooks/use-shortcuts';
import type { ColorName } from '@/lib/theme';
import { showBanner } from '@/lib/utils/banner';
import { playHaptic } from '@/lib/utils/haptics';

function CornerMark({ icon, color }: { icon: IconName; color: ColorName }): ReactElement {
  return (
    <View className="absolute -right-2 -top-2 rounded-full bg-surface">
      <Icon name={icon} color={color} />
    </View>
  );
}

export default function ShortcutsRoute(): ReactElement {
  const { t } = useTranslation();
  const { pinned, groups, savePinned } = useShortcuts();

  function toggleShortcut(shortcut: Shortcut): void {
    const next = pinned.includes(shortcut) ? pinned.filter((other) => other !== shortcut) : [...pinned, shortcut];
    if (next.length > MAX_PINNED_COUNT) return showBanner('warning', t('shortcuts.full', { count: MAX_PINNED_COUNT }));
    playHaptic('selection');
    savePinned(next);
  }

  function getTileProps(shortcut: Shortcut): Pick<Shortcut, 'icon' | 'tone'> & { title: string; onPress: () => void } {
    return {
      title: t(shortcut.label),
      icon: shortcut.icon,
      tone: shortcut.tone,
      onPress: () => toggleShortcut(shortcut),
    };
  }

  return (
    <Screen
      title={t('shortcuts.edit')}
      subtitle={t('shortcuts.subtitle', { count: MAX_PINNED_COUNT })}
      actions={<Button variant="link" label={t('shortcuts.reset')} onPress={() => savePinned(undefined)} />}
    >
      <Card flush>
        <Text role="heading" variant="section" className="px-4 pt-4">
          {`${t('shortcuts.chosen')} ${pinned.length}/${MAX_PINNED_COUNT}`}
        </Text>
        <View className="flex-row flex-wrap p-2">
          {pinned.length === 0 && (
            <Text variant="secondary" className="p-2">
              {t('shortcuts.noneChosen')}
            </Text>
          )}
          {pinned.map((shortcut) => (
            <ShortcutTile
              key={shortcut.href}
              aria-label={t('shortcuts.removeNamed', { name: t(shortcut.label) })}
              {...getTileProps(shortcut)}
            >
              <CornerMark icon="minus-circle" color="textSecondary" />
            </ShortcutTile>
          ))}
        </View>
        {groups.map(({ name, shortcuts }) => (
          <ShortcutGroup key={name} title={t(`shortcuts.groups.${name}`)}>
            {shortcuts.map((shortcut) => (
              <ShortcutTile
                key={shortcut.href}
                role="checkbox"
                aria-checked={pinned.includes(shortcut)}
                {...getTileProps(shortcut)}
              >
                {pinned.includes(shortcut) ? (
                  <CornerMark icon="check-circle" color="primary" />
                ) : (
                  <CornerMark icon="plus-circle-outline" color="borderStrong" />
                )}
              </ShortcutTile>
            ))}
          </ShortcutGroup>
        ))}
      </Card>
    </Screen>
  );
}
