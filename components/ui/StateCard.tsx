import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button } from './Button';
import { Card } from './Card';
import { IconChip, type IconName } from './Icon';
import { Text } from './Text';

export type StateCardProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** An empty, error or finished state: what happened and what to do next. */
export function StateCard({ icon, tone, title, message, action }: StateCardProps): ReactElement {
  return (
    <Card flush className="items-center gap-3 px-5 py-7">
      <IconChip icon={icon} tone={tone} size={52} />
      <View className="gap-1">
        <Text strong className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="soft" {...action} />}
    </Card>
  );
}
