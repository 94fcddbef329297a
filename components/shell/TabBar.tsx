import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, Icon, type IconName, Text, Touchable } from '@/components/ui';
import type { Access } from '@/lib/api/generated/madang.schemas';
import { useUnreadCounts } from '@/lib/hooks/use-notifications';
import { useProfile } from '@/lib/hooks/use-profile';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

type Tab = { name: string; label: ParseKeys; icon: IconName; selectedIcon: IconName; access: Access[] };

const tabs: Tab[] = [
  {
    name: 'index',
    label: 'common.tabs.home',
    icon: 'home-outline',
    selectedIcon: 'home',
    access: ['incoming', 'resident'],
  },
  {
    name: 'index',
    label: 'common.tabs.console',
    icon: 'office-building-outline',
    selectedIcon: 'office-building',
    access: ['guard', 'manager'],
  },
  {
    name: 'community',
    label: 'common.tabs.community',
    icon: 'forum-outline',
    selectedIcon: 'forum',
    access: ['resident', 'manager'],
  },
  {
    name: 'parking',
    label: 'common.tabs.parking',
    icon: 'car-outline',
    selectedIcon: 'car',
    access: ['resident', 'guard', 'manager'],
  },
  {
    name: 'my',
    label: 'common.tabs.my',
    icon: 'account-outline',
    selectedIcon: 'account',
    access: ['incoming', 'resident', 'guard', 'manager'],
  },
];

/** The first link segments of the notifications that each tab counts. */
const badgeSections: Record<string, string[]> = {
  community: ['posts', 'market', 'chats'],
  parking: ['parking', 'visitors', 'vehicles'],
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const { bottom } = useSafeAreaInsets();
  const unreadCounts = useUnreadCounts();
  const visibleTabs = tabs.filter((tab) => tab.access.includes(access) && state.routeNames.includes(tab.name));

  function selectTab(name: string): void {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View
      className="absolute inset-x-0 items-center px-6"
      style={{ bottom: Math.max(bottom, 16), pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        className="max-w-full flex-row rounded-full border border-border bg-surface p-1.5"
        style={{ boxShadow: '0 6px 20px #0002' }}
      >
        {visibleTabs.map((tab) => {
          const isSelected = state.routes[state.index]?.name === tab.name;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-label={t(tab.label)}
              aria-selected={isSelected}
              onPress={() => selectTab(tab.name)}
              className={joinClasses(
                'min-h-[54px] w-20 shrink items-center justify-center rounded-full',
                isSelected && 'bg-primary',
              )}
            >
              <View className="px-1.5">
                <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
                <CountBadge
                  count={(badgeSections[tab.name] ?? []).reduce(
                    (sum, section) => sum + (unreadCounts[section] ?? 0),
                    0,
                  )}
                />
              </View>
              <Text variant="micro" strong={isSelected} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(tab.label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
