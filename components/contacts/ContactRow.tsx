import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, type IconName, Row } from '@/components/ui';
import { useLargeText } from '@/lib/hooks/use-large-text';
import type { Tone } from '@/lib/theme';
import { dialNumber } from '@/lib/utils/dialer';

type Props = { name: string; phone: string; note?: string; icon: IconName; tone: Tone; onEdit?: () => void };

export function ContactRow({ name, phone, note, icon, tone, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const separator = useLargeText() ? '\n' : ' · ';
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Row
          icon={icon}
          tone={tone}
          title={name}
          subtitle={[phone, note].filter(Boolean).join(separator)}
          trailing={!onEdit && <Icon name="phone-outline" color="primary" />}
          onPress={() => dialNumber(phone)}
        />
      </View>
      {onEdit && <IconButton plain icon="pencil-outline" label={t('contacts.editNamed', { name })} onPress={onEdit} />}
    </View>
  );
}
