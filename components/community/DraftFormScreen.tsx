import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormScreen, useSchemaForm } from '@/components/form';
import { Callout, IconButton, useDialogs } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/error';
import { useOnline } from '@/lib/hooks/use-online';
import { getAccountValue, setAccountValue, useAccountValue } from '@/lib/stores/account-storage';

type Props<Input extends { id: string }, Output> = PropsWithChildren<{
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  /** Without an `id`, the form generates one. It is part of the draft, so a retry after a restart creates nothing twice. */
  initialValues: NoInfer<DefaultValues<Input>>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Await the request, then navigate. The draft is deleted only when this resolves. */
  onSubmit: (values: Output) => Promise<unknown>;
}>;

function serializeContent(values: object): string {
  return JSON.stringify({ ...values, id: undefined });
}

/** A FormScreen whose values stay on the phone until they are submitted or discarded. */
export function DraftFormScreen<Input extends { id: string }, Output extends { id: string }>(
  props: Props<Input, Output>,
): ReactElement {
  const { draftKey, schema, initialValues, onSubmit, children, ...frame } = props;
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const isOnline = useOnline();
  const storageKey = `draft:${draftKey}`;
  const hasDraft = useAccountValue(storageKey) !== undefined;
  const [isRestored, setRestored] = useState(hasDraft);
  const [defaultValues] = useState(() => ({
    id: randomUUID(),
    ...initialValues,
    ...getAccountValue<object>(storageKey),
  }));
  const form = useSchemaForm(schema, defaultValues);
  const initialContent = serializeContent(initialValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          setAccountValue(storageKey, serializeContent(values) === initialContent ? undefined : values),
      }),
    [form, storageKey, initialContent],
  );

  async function submitDraft(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      // An earlier attempt has arrived and stays as it is, so the next attempt is a new item.
      if (hasErrorCode(error, 'id_in_use')) form.reset({ ...form.getValues(), id: randomUUID() });
      throw error;
    }
    setAccountValue(storageKey, undefined);
  }

  async function discardDraft(): Promise<void> {
    const options = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (!(await confirmAction({ ...options, destructive: true }))) return;
    form.reset({ id: randomUUID(), ...initialValues });
    setAccountValue(storageKey, undefined);
    setRestored(false);
  }

  return (
    <FormScreen
      {...frame}
      form={form}
      confirmsDiscard={false}
      summary={t(isOnline ? 'community.draftHint' : 'community.draftOfflineHint')}
      actions={
        hasDraft && <IconButton icon="trash-can-outline" label={t('community.discardDraft')} onPress={discardDraft} />
      }
      onSubmit={submitDraft}
    >
      {isRestored && <Callout icon="history" message={t('community.draftRestored')} />}
      {children}
    </FormScreen>
  );
}
