import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { categoryStyles } from '@/components/notifications/category-styles';
import { PermissionPrompt } from '@/components/notifications/PermissionPrompt';
import { QueryState, RowGroup, Screen, SkeletonRows, SwitchRow, Text } from '@/components/ui';
import { NotificationCategory } from '@/lib/api/generated/madang.schemas';
import { useEnabledCategories, useSaveEnabledCategories } from '@/lib/hooks/use-notifications';

function CategorySwitches({ saved }: { saved: NotificationCategory[] }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveEnabledCategories();
  const enabled = save.isPending ? save.variables : saved;
  return (
    <RowGroup>
      {Object.values(NotificationCategory).map((category) => (
        <SwitchRow
          key={category}
          {...categoryStyles[category]}
          title={t(`notifications.categories.${category}.name`)}
          subtitle={t(`notifications.categories.${category}.description`)}
          value={enabled.includes(category)}
          onChange={(isEnabled) =>
            save.mutate(isEnabled ? [...enabled, category] : enabled.filter((other) => other !== category))
          }
        />
      ))}
    </RowGroup>
  );
}

export default function NotificationSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useEnabledCategories();
  return (
    <Screen
      title={t('notifications.settings')}
      subtitle={t('notifications.settingsSubtitle')}
      onRefresh={query.refetch}
    >
      <PermissionPrompt />
      <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
        {(saved) => <CategorySwitches saved={saved} />}
      </QueryState>
      <Text variant="caption">{t('notifications.advertisingNote')}</Text>
    </Screen>
  );
}
