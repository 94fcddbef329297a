import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { IconChip, Text, Touchable } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import { ApiError } from '@/lib/api/error';
import { showBanner } from '@/lib/utils/banner';
import { joinClasses } from '@/lib/utils/class-names';
import { XLSX_MIME_TYPE } from '@/lib/validations/spreadsheet';

// Android file providers give CSV files any of these types. The server decides by content.
const MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** The server names the row of an unparseable file as the field `rows.<number>`. */
function findRefusedRow(error: unknown): string | undefined {
  const fields = error instanceof ApiError ? error.fields : [];
  return fields.find(({ field }) => field.startsWith('rows.'))?.field.slice('rows.'.length);
}

type Props = FieldProps & {
  /** The upload mutation's error, which may name a row. */
  uploadError?: unknown;
};

/** A LocalFile or null, validated by `spreadsheetFileSchema`. Name the field `file` to show the server's refusals. */
export function SpreadsheetField({ name, label, hint, uploadError }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { field, fieldState } = useController({ name });
  const file: LocalFile | null = field.value;
  const row = findRefusedRow(uploadError);
  const message = fieldState.error?.message;

  async function pickFile(): Promise<void> {
    try {
      const picked = await files.pickDocument(MIME_TYPES);
      if (picked) field.onChange(picked);
    } catch {
      showBanner('danger', t('spreadsheet.pickFailed'));
    }
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={message && row ? `${t('spreadsheet.row', { row })}: ${message}` : message}
    >
      <Touchable
        onPress={pickFile}
        className={joinClasses(
          'flex-row items-center gap-3 rounded-control border bg-surface p-4',
          !file && 'border-dashed',
          fieldState.invalid ? 'border-danger' : 'border-borderStrong',
        )}
      >
        <IconChip icon={file ? 'file-table-outline' : 'tray-arrow-up'} tone={file ? 'success' : 'primary'} />
        <View className="flex-1">
          <Text strong>{file?.name ?? t('spreadsheet.chooseFile')}</Text>
          <Text variant="caption">{t(file ? 'spreadsheet.replaceFile' : 'spreadsheet.formats')}</Text>
        </View>
      </Touchable>
    </FieldFrame>
  );
}
