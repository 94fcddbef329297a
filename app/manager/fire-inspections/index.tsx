import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, ListScreen, Row } from '@/components/ui';
import type { FireInspection } from '@/lib/api/generated/madang.schemas';
import { useFireInspections } from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

function PeriodRow({ inspection }: { inspection: FireInspection }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOpen = inspection.dueDate >= formatter.getToday();
  return (
    <Row
      icon="fire-extinguisher"
      tone={isOpen ? 'danger' : 'neutral'}
      title={inspection.title}
      subtitle={t('fireInspection.dueOn', { date: formatter.formatDate(inspection.dueDate, 'full') })}
      trailing={
        <Badge
          tone={isOpen ? 'success' : 'neutral'}
          label={t(isOpen ? 'fireInspection.states.open' : 'fireInspection.states.closed')}
        />
      }
      onPress={() => router.push(`/manager/fire-inspections/${inspection.id}`)}
    />
  );
}

export default function FireInspectionsRoute(): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const query = useFireInspections();
  const hasOpenPeriod = query.data?.some(({ dueDate }) => dueDate >= today);
  const open = { label: t('fireInspection.manager.open'), onPress: () => router.push('/manager/fire-inspections/new') };
  return (
    <ListScreen
      title={t('fireInspection.title')}
      subtitle={t('fireInspection.consoleDescription')}
      actions={!hasOpenPeriod && <IconButton icon="plus" {...open} />}
      query={query}
      renderItem={(inspection) => <PeriodRow inspection={inspection} />}
      empty={{
        icon: 'fire-extinguisher',
        title: t('fireInspection.manager.emptyTitle'),
        message: t('fireInspection.manager.emptyMessage'),
        action: open,
      }}
    />
  );
}
