import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media';
import { Card, Icon, type IconName, Section, Text } from '@/components/ui';
import type { Facility } from '@/lib/api/generated/madang.schemas';

function RuleLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function FacilityAbout({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const { photoUrl, description, opensDaysBefore: count, opensAtTime: time, weeklyLimit } = facility;
  return (
    <Section title={t('facilities.about')}>
      <Card flush>
        {photoUrl && <MediaImage url={photoUrl} label={facility.name} className="h-44" />}
        <View className="gap-2 p-4">
          {description ? <Text className="pb-1">{description}</Text> : null}
          <RuleLine
            icon="clock-outline"
            text={count === 0 ? t('facilities.opensSameDay', { time }) : t('facilities.opensRule', { count, time })}
          />
          <RuleLine icon="calendar-remove-outline" text={t('facilities.cancelRule')} />
          {weeklyLimit !== undefined && (
            <RuleLine icon="home-outline" text={t('facilities.limitRule', { count: weeklyLimit })} />
          )}
        </View>
      </Card>
    </Section>
  );
}
