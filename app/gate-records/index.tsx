import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GateEventRow } from '@/components/parking/GateEventRow';
import { ListScreen } from '@/components/ui';
import { useGateEvents } from '@/lib/hooks/use-gates';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatPlate } from '@/lib/utils/parking';

export default function GateRecordsRoute(): ReactElement {
  const { t } = useTranslation();
  const { plate } = useLocalSearchParams<{ plate?: string }>();
  const isStaff = useProfile().access !== 'resident';
  return (
    <ListScreen
      title={t('parking.records.title')}
      subtitle={plate ? formatPlate(plate) : t(isStaff ? 'parking.records.staffSubtitle' : 'parking.records.subtitle')}
      query={useGateEvents(plate)}
      renderItem={(event) => <GateEventRow event={event} opensCheck={isStaff && !plate} />}
      empty={{ icon: 'boom-gate-outline', title: t('parking.records.empty'), message: t('parking.records.emptyHint') }}
    />
  );
}
