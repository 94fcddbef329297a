import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Text, Touchable, useDialogs } from '@/components/ui';
import { useRateComplaint, useReopenComplaint } from '@/lib/hooks/use-complaints';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { MAX_REPLY_LENGTH } from '@/lib/validations/community';

export function RatingCard({ id, rating = 0 }: { id: string; rating?: number }): ReactElement {
  const { t } = useTranslation();
  const { mutate } = useRateComplaint(id);
  return (
    <Card className="items-center">
      <Text strong className="text-center">
        {t(rating > 0 ? 'complaints.yourRating' : 'complaints.ratingQuestion')}
      </Text>
      <View role="radiogroup" aria-label={t('complaints.rating')} className="flex-row">
        {[1, 2, 3, 4, 5].map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={t('complaints.ratingValue', { rating: value })}
            onPress={() => mutate(value)}
            className="h-12 w-12 items-center justify-center"
          >
            <Icon
              name={value <= rating ? 'star' : 'star-outline'}
              size={34}
              color={value <= rating ? 'warning' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function ReopeningFooter({ id, deadline }: { id: string; deadline: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { promptText } = useDialogs();
  const reopening = useReopenComplaint(id);

  function promptReopening(): void {
    void promptText({
      title: t('complaints.reopenTitle'),
      inputLabel: t('complaints.reopenNote'),
      confirmLabel: t('complaints.reopen'),
      maxLength: MAX_REPLY_LENGTH,
      onSubmit: (note) => reopening.mutateAsync(note),
    });
  }

  return (
    <>
      <Text variant="caption" className="text-center">
        {t('complaints.reopenDeadline', { time: formatter.formatDateTime(deadline) })}
      </Text>
      <Button variant="soft" icon="restore" label={t('complaints.reopen')} onPress={promptReopening} />
    </>
  );
}
