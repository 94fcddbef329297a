import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/ui';
import type { GateDirection, VisitorPass } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { useProfile } from '@/lib/hooks/use-profile';
import { toneColors } from '@/lib/theme';

import { directionAppearances, statusTones } from './appearance';
import { describeSchedule } from './pass-text';
import { Plate } from './Plate';

export function PassBadge({ pass }: { pass: VisitorPass }): ReactElement {
  const { t } = useTranslation();
  const status = pass.overstaySince ? 'overstay' : pass.status;
  return <Badge tone={statusTones[status]} label={t(`parking.statuses.${status}`)} />;
}

function GateTime({ direction, instant }: { direction: GateDirection; instant: string }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = directionAppearances[direction];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color={toneColors[tone].foreground} />
      <Text tabular variant="secondary" color="text" className="shrink">
        {`${t(`parking.directions.${direction}`)} ${useFormatter().formatDateTime(instant)}`}
      </Text>
    </View>
  );
}

export function PassCard({ pass }: { pass: VisitorPass }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStaff = useProfile().access !== 'resident';
  const separator = useLargeText() ? '\n' : ' · ';
  const description = [isStaff && formatter.formatUnit(pass.unit), pass.memo, describeSchedule(pass, formatter)];
  return (
    <Card flush className="gap-2 p-4" onPress={() => router.push(`/visitors/${pass.id}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Plate plate={pass.plate} />
        <PassBadge pass={pass} />
      </View>
      <Text variant="secondary">{description.filter(Boolean).join(separator)}</Text>
      {(pass.entryAt ?? pass.exitAt) && (
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <View className="shrink gap-1">
            {pass.entryAt && <GateTime direction="entry" instant={pass.entryAt} />}
            {pass.exitAt && <GateTime direction="exit" instant={pass.exitAt} />}
          </View>
          {pass.lastDate >= formatter.getToday() && (
            <Text variant="caption">
              {t('parking.visitors.until', { date: formatter.formatDate(pass.lastDate, 'short') })}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
