import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactElement } from 'react';
import { type FieldValues, FormProvider, get, type Path, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Screen, Text, useDialogs } from '@/components/ui';
import type { FrameProps } from '@/components/ui/ScreenFrame';
import { ApiError } from '@/lib/api/error';
import { findTranslation } from '@/lib/i18n';
import { playHaptic } from '@/lib/utils/haptics';

type Props<Input extends FieldValues, Output> = PropsWithChildren<Omit<FrameProps, 'footer'>> & {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  /** Await `mutateAsync`, then navigate. The server's field errors appear under their fields. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** A sentence above the button that says what submitting does. */
  summary?: string;
  /** Turn it off for a form that keeps a draft or has nothing to lose. */
  confirmsDiscard?: boolean;
};

export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
  const { form, submitLabel, submitVariant, onSubmit, summary, confirmsDiscard = true, children, ...frame } = props;
  const { t } = useTranslation();
  // A screen's own navigator cannot repeat the action that replaces a deep link's screen with Home.
  const navigation = useNavigationContainerRef();
  const { confirmAction } = useDialogs();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({ control: form.control });
  const errorCount = Object.keys(errors).filter((name) => name !== 'root').length;

  usePreventRemove(confirmsDiscard && isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    const options = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (await confirmAction({ ...options, destructive: true })) navigation.dispatch(data.action);
  });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      // The mutation has shown its banner. The root error marks the submission as failed.
      form.setError('root', { type: 'submit' });
      for (const { field, code } of error instanceof ApiError ? error.fields : []) {
        if (get(form.getValues(), field) === undefined) continue;
        form.setError(field as Path<Input>, {
          message: findTranslation('errors', code) ?? t('common.validation.invalid'),
        });
      }
    }
  }

  const hint = errorCount > 0 ? t('common.fixFields', { count: errorCount }) : summary;
  const footer = (
    <>
      {hint ? (
        <Text
          aria-live="polite"
          variant="caption"
          maxFontSizeMultiplier={1.5}
          color={errorCount > 0 ? 'danger' : 'textSecondary'}
          className="text-center"
        >
          {hint}
        </Text>
      ) : null}
      <Button
        label={submitLabel}
        variant={submitVariant}
        loading={isSubmitting}
        onPress={form.handleSubmit(submitValues, () => playHaptic('warning'))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen {...frame} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}
