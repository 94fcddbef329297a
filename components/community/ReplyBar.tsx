import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { Input } from '@/components/ui/Input';
import { hasErrorCode } from '@/lib/api/error';
import type { NewReply } from '@/lib/api/generated/madang.schemas';
import type { ApiMutation } from '@/lib/hooks/use-api-mutation';
import { getAccountValue, setAccountValue, useAccountValue } from '@/lib/stores/account-storage';
import { usePalette } from '@/lib/theme';
import { MAX_REPLY_LENGTH } from '@/lib/validations/community';

type Props = { draftKey: string; placeholder: string; mutation: ApiMutation<void, NewReply>; onSent?: () => void };

/**
 * A screen footer for one short text. The draft keeps its id until the server has it, so a retry creates nothing twice.
 * When an earlier wording has arrived, the server refuses the retry and the next attempt is a new text.
 */
export function ReplyBar({ draftKey, placeholder, mutation, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const storageKey = `draft:${draftKey}`;
  const draft = useAccountValue<NewReply>(storageKey);

  function saveDraft(id: string, text: string): void {
    setAccountValue(storageKey, text === '' ? undefined : { id, text });
  }

  // Text can change while a request is pending.
  const getCurrentText = (): string => getAccountValue<NewReply>(storageKey)?.text ?? '';

  async function sendReply(reply: NewReply): Promise<void> {
    try {
      await mutation.mutateAsync(reply);
    } catch (error) {
      // The mutation has shown its banner, and the text stays.
      if (hasErrorCode(error, 'id_in_use')) saveDraft(randomUUID(), getCurrentText());
      return;
    }
    const text = getCurrentText();
    saveDraft(randomUUID(), text.startsWith(reply.text) ? text.slice(reply.text.length).trimStart() : text);
    onSent?.();
  }

  return (
    <View className="flex-row items-end gap-2">
      <View className="min-h-12 flex-1 flex-row rounded-control border border-borderStrong px-4">
        <Input
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          maxLength={MAX_REPLY_LENGTH}
          value={draft?.text ?? ''}
          onChangeText={(text) => saveDraft(draft?.id ?? randomUUID(), text)}
          className="max-h-32 web:[field-sizing:content]"
        />
      </View>
      <Touchable
        aria-label={t('community.send')}
        disabled={!draft?.text.trim() || mutation.isPending}
        onPress={() => draft && void sendReply(draft)}
        className="h-12 w-12 items-center justify-center rounded-control bg-primary"
      >
        {mutation.isPending ? (
          <ActivityIndicator color={palette.onAccent} aria-hidden />
        ) : (
          <Icon name="arrow-up" color="onAccent" />
        )}
      </Touchable>
    </View>
  );
}
