import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { ChatMessage } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { joinClasses } from '@/lib/utils/class-names';

const BUBBLE_CLASSES = 'min-h-12 min-w-12 max-w-[78%] shrink justify-center rounded-card px-3.5 py-2';

type Props = { message: ChatMessage; previous?: ChatMessage; next?: ChatMessage; onOpenMenu: () => void };

/** A message, below its date when it is the first of that day. */
export function MessageBubble({ message, previous, next, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.getDateOf(message.createdAt);
  return (
    <View className={next?.mine === message.mine ? 'pb-1' : 'pb-3'}>
      {(!previous || formatter.getDateOf(previous.createdAt) !== date) && (
        <Text variant="caption" className="py-3 text-center">
          {formatter.formatDay(date)}
        </Text>
      )}
      <View className={joinClasses('items-end gap-2', message.mine ? 'flex-row-reverse' : 'flex-row')}>
        {message.mine ? (
          <View className={joinClasses(BUBBLE_CLASSES, 'rounded-br-md bg-primary')}>
            <Text selectable color="onAccent" accessibilityHint={t('market.chats.ownMessageHint')}>
              {message.text}
            </Text>
          </View>
        ) : (
          <Touchable
            accessibilityHint={t('market.chats.messageHint')}
            onPress={onOpenMenu}
            className={joinClasses(BUBBLE_CLASSES, 'rounded-bl-md border border-border bg-surface')}
          >
            <Text>{message.text}</Text>
          </Touchable>
        )}
        <Text tabular variant="micro" maxFontSizeMultiplier={1.5}>
          {formatter.formatTime(message.createdAt)}
        </Text>
      </View>
    </View>
  );
}
