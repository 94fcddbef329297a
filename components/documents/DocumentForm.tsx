import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChipsField, FieldFrame, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { PickerBox } from '@/components/form/FieldFrame';
import { useAttachmentUpload } from '@/components/media';
import { getDocumentName, PDF_TYPE } from '@/components/media/attachments';
import { Card, ProgressBar } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import { useAdapters } from '@/lib/adapters';
import { type ComplexDocument, ComplexDocumentCategory } from '@/lib/api/generated/madang.schemas';
import { useDeleteDocument, useSaveDocument } from '@/lib/hooks/use-documents';
import { showBanner } from '@/lib/utils/banner';
import { navigateBack } from '@/lib/utils/navigation';
import { documentSchema } from '@/lib/validations/neighbourhood';

type Values = z.output<typeof documentSchema>;

/** Picks the PDF, and fills an empty title from its name. */
function PdfField(): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { getValues, setValue } = useFormContext<Values>();
  const { field, fieldState } = useController<Values, 'files'>({ name: 'files' });
  const [file] = field.value;

  async function pickFile(): Promise<void> {
    const picked = await files.pickDocument([PDF_TYPE]);
    if (!picked) return;
    field.onChange([{ ...picked, mimeType: PDF_TYPE }]);
    if (getValues('title') === '') setValue('title', picked.name.replace(/\.pdf$/i, ''), { shouldValidate: true });
  }

  return (
    <FieldFrame
      label={t('documents.fields.file')}
      hint={t('documents.fields.fileHint')}
      error={fieldState.error?.message}
    >
      <PickerBox
        label={t('documents.fields.file')}
        text={file && getDocumentName(file)}
        placeholder={t('common.choose')}
        icon="file-pdf-box"
        hasError={fieldState.invalid}
        onPress={() => pickFile().catch(() => showBanner('danger', t('spreadsheet.pickFailed')))}
      />
    </FieldFrame>
  );
}

/** Creates a document, or edits `document`. */
export function DocumentForm({ document }: { document?: ComplexDocument }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveDocument(document?.id);
  const deletion = useDeleteDocument();
  const { uploadAttachments, progress } = useAttachmentUpload();
  const form = useSchemaForm(documentSchema, {
    category: 'minutes',
    title: '',
    ...document,
    files: document ? [document.fileUrl] : [],
  });
  const categories = Object.values(ComplexDocumentCategory).map((value) => ({
    value,
    label: t(`documents.categories.${value}`),
  }));

  async function submitDocument({ files, ...values }: Values): Promise<void> {
    const [fileUrl = ''] = await uploadAttachments(files);
    await save.mutateAsync({ ...values, fileUrl });
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(document ? 'documents.edit' : 'documents.create')}
      actions={
        document && (
          <RemovalButton
            title={t('documents.deleteTitle')}
            message={t('documents.deleteMessage')}
            onConfirm={() => deletion.mutate(document.id, { onSuccess: navigateBack })}
          />
        )
      }
      confirmsDiscard={deletion.isIdle || deletion.isError}
      summary={t('documents.summary')}
      submitLabel={t('common.save')}
      onSubmit={submitDocument}
    >
      <Card>
        <PdfField />
        {progress !== undefined && <ProgressBar value={progress} max={1} label={t('media.uploading')} />}
        <TextField name="title" label={t('documents.fields.title')} maxLength={100} />
        <ChipsField name="category" label={t('documents.fields.category')} options={categories} />
      </Card>
    </FormScreen>
  );
}
