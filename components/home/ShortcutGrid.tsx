import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, CountBadge } from '@/components/ui';
import type { Shortcut } from '@/lib/features/types';
import { useShortcuts } from '@/lib/hooks/use-shortcuts';
import { getLinkSection } from '@/lib/utils/link-section';

import { ShortcutGroup, ShortcutTile } from './ShortcutTile';

type Props = {
  /** Unread notifications by the first segment of their link. */
  unreadCounts: Record<string, number>;
};

export function ShortcutGrid({ unreadCounts }: Props): ReactElement {
  const { t } = useTranslation();
  const { pinned, groups } = useShortcuts();
  const [isExpanded, setExpanded] = useState(false);

  const hiddenSections = new Set(groups.flatMap(({ shortcuts }) => shortcuts.map(({ href }) => getLinkSection(href))));
  for (const shortcut of pinned) hiddenSections.delete(getLinkSection(shortcut.href));
  const hiddenUnreadCount = [...hiddenSections].reduce((sum, section) => sum + (unreadCounts[section] ?? 0), 0);

  function renderTile(shortcut: Shortcut): ReactElement {
    const { href, label, icon, tone } = shortcut;
    return (
      <ShortcutTile key={href} title={t(label)} icon={icon} tone={tone} onPress={() => router.push(href)}>
        <CountBadge count={unreadCounts[getLinkSection(href)] ?? 0} />
      </ShortcutTile>
    );
  }

  return (
    <Card flush>
      <View className="flex-row flex-wrap p-2">
        {pinned.map(renderTile)}
        <ShortcutTile
          title={t(isExpanded ? 'shortcuts.collapse' : 'common.all')}
          icon={isExpanded ? 'chevron-up' : 'view-grid-outline'}
          tone={isExpanded ? 'neutral' : 'primary'}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
        >
          {!isExpanded && <CountBadge count={hiddenUnreadCount} />}
        </ShortcutTile>
      </View>
      {isExpanded && (
        <>
          {groups.map(({ name, shortcuts }) => (
            <ShortcutGroup key={name} title={t(`shortcuts.groups.${name}`)}>
              {shortcuts.map(renderTile)}
            </ShortcutGroup>
          ))}
          <View className="border-t border-border">
            <Button
              variant="link"
              icon="tune-variant"
              label={t('shortcuts.edit')}
              onPress={() => router.push('/shortcuts')}
            />
          </View>
        </>
      )}
    </Card>
  );
}
