import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { Input } from '@/components/ui/Input';
import type { NewReply } from '@/lib/api/generated/madang.schemas';
import type { ApiMutation } from '@/lib/hooks/use-api-mutation';
import { getAccountValue, setAccountValue, useAccountValue } from '@/lib/stores/account-storage';
import { usePalette } from '@/lib/theme';
import { MAX_REPLY_LENGTH } from '@/lib/validations/community';

type Props = { draftKey: string; placeholder: string; mutation: ApiMutation<void, NewReply>; onSent?: () => void };

/** A screen footer for one short text. The draft has one id per wording, so sending it again creates nothing twice. */
export function ReplyBar({ draftKey, placeholder, mutation, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const storageKey = `draft:${draftKey}`;
  const draft = useAccountValue<NewReply>(storageKey);

  function saveText(text: string): void {
    setAccountValue(storageKey, text === '' ? undefined : { id: randomUUID(), text });
  }

  async function sendReply(reply: NewReply): Promise<void> {
    try {
      await mutation.mutateAsync(reply);
    } catch {
      return; // The mutation has shown its banner, and the draft stays.
    }
    // What was typed while the request was pending remains.
    const { text = '' } = getAccountValue<NewReply>(storageKey) ?? {};
    if (text.startsWith(reply.text)) saveText(text.slice(reply.text.length).trimStart());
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
          onChangeText={saveText}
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
