import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media';
import { Card, Row } from '@/components/ui';
import type { Facility } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function FacilityCard({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, name, location, photoUrl, nextSessionAt } = facility;
  const schedule = nextSessionAt
    ? t('facilities.nextSession', { time: formatter.formatDateTime(nextSessionAt) })
    : t('facilities.noUpcomingSession');
  return (
    <Card flush onPress={() => router.push(`/facilities/${id}`)}>
      {photoUrl && <MediaImage url={photoUrl} className="h-36" />}
      <View className="px-4">
        <Row
          icon={photoUrl ? undefined : 'dumbbell'}
          title={name}
          subtitle={[location, schedule].filter(Boolean).join('\n')}
        />
      </View>
    </Card>
  );
}
