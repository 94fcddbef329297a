import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import type { NoticeUnreadBuilding } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

function UnitList({ label, numbers }: { label: string; numbers: string[] }): ReactElement | null {
  if (numbers.length === 0) return null;
  return (
    <View className="gap-1 border-t border-border py-3">
      <Text strong variant="caption">
        {label}
      </Text>
      <Text selectable tabular variant="secondary" color="text">
        {numbers.join(', ')}
      </Text>
    </View>
  );
}

export function UnreadBuildingCard({ building, joinedNumbers, unjoinedNumbers }: NoticeUnreadBuilding): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setExpanded] = useState(false);
  const joinedLabel = t('notices.reads.joined');
  const unjoinedLabel = t('notices.reads.unjoined');
  const counts = [
    joinedNumbers.length > 0 && t('notices.reads.joinedCount', { count: joinedNumbers.length }),
    unjoinedNumbers.length > 0 && t('notices.reads.unjoinedCount', { count: unjoinedNumbers.length }),
  ];
  return (
    <Card flush className="px-4">
      <Touchable aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
        <Row
          icon="office-building-outline"
          title={formatter.formatBuilding(building)}
          subtitle={counts.filter(Boolean).join(' · ')}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && <UnitList label={joinedLabel} numbers={joinedNumbers} />}
      {isExpanded && <UnitList label={unjoinedLabel} numbers={unjoinedNumbers} />}
    </Card>
  );
}
