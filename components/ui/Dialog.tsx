import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useLargeText } from '@/lib/hooks/use-large-text';

import { Button } from './Button';
import { Input } from './Input';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type PromptOptions = ConfirmOptions & {
  inputLabel: string;
  maxLength: number;
  initialText?: string;
  /** The dialog stays open with its text while this rejects. */
  onSubmit: (text: string) => Promise<unknown>;
};

type Props = { options: ConfirmOptions | PromptOptions; onClose: (isConfirmed: boolean) => void };

export function Dialog({ options, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const prompt = 'inputLabel' in options ? options : undefined;
  const [text, setText] = useState(prompt?.initialText ?? '');
  const [status, setStatus] = useState<'idle' | 'missing' | 'submitting' | 'failed'>('idle');
  const buttonClasses = useLargeText() ? 'w-full' : 'grow basis-28';

  function confirmDialog(): void {
    if (!prompt) return onClose(true);
    if (text.trim() === '') return setStatus('missing');
    setStatus('submitting');
    prompt.onSubmit(text.trim()).then(
      () => onClose(true),
      () => setStatus('failed'),
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={options.title}
      onRequestClose={() => onClose(false)}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            className="bg-black/50"
            contentContainerClassName="grow items-center justify-center p-6"
            keyboardShouldPersistTaps="handled"
          >
            <View className="w-full max-w-sm gap-3 rounded-dialog border border-border bg-surface p-5">
              <Text role="heading" variant="section">
                {options.title}
              </Text>
              {options.message ? <Text color="textSecondary">{options.message}</Text> : null}
              {prompt && (
                <View className="flex-row rounded-control border border-borderStrong px-4">
                  <Input
                    autoFocus
                    multiline
                    className="min-h-20"
                    aria-label={prompt.inputLabel}
                    placeholder={prompt.inputLabel}
                    maxLength={prompt.maxLength}
                    value={text}
                    onChangeText={setText}
                  />
                </View>
              )}
              {(status === 'missing' || status === 'failed') && (
                <Text role="alert" variant="caption" color="danger">
                  {t(status === 'missing' ? 'common.validation.required' : 'common.saveFailed')}
                </Text>
              )}
              <View className="mt-1 flex-row flex-wrap gap-2">
                <Button
                  variant="neutral"
                  label={options.cancelLabel ?? t('common.cancel')}
                  onPress={() => onClose(false)}
                  className={buttonClasses}
                />
                <Button
                  variant={options.destructive ? 'danger' : 'primary'}
                  label={options.confirmLabel}
                  loading={status === 'submitting'}
                  onPress={confirmDialog}
                  className={buttonClasses}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
