import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';

import { type Attachment, getDocumentName, MAX_ATTACHMENT_COUNT } from './attachments';
import { MediaImage } from './MediaImage';
import { PhotoPermissionHint } from './PhotoPermissionHint';
import { useAttachmentSources } from './use-attachment-sources';

const TILE_SIZE = 74;
const tileStyle = { width: TILE_SIZE, height: TILE_SIZE };

type TileProps = { attachment: Attachment; number: number; disabled: boolean; onRemove: () => void };

function AttachmentTile({ attachment, number, disabled, onRemove }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useAdapters();
  const documentName = getDocumentName(attachment);
  const label = documentName ?? t('media.photoNumber', { number });
  return (
    <View className="overflow-hidden rounded-control bg-surfaceMuted" style={tileStyle}>
      {documentName ? (
        <View className="flex-1 justify-between p-1.5">
          <Icon name="file-pdf-box" size={22} color="danger" />
          <Text variant="micro" color="text" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {documentName}
          </Text>
        </View>
      ) : (
        <MediaImage
          thumbnail
          url={typeof attachment === 'string' ? attachment : photoStore.resolveUri(attachment.uri)}
          label={label}
          style={tileStyle}
        />
      )}
      <Touchable
        aria-label={t('media.remove', { name: label })}
        disabled={disabled}
        onPress={onRemove}
        className="absolute right-0 top-0 h-12 w-12 items-end p-1"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-text">
          <Icon name="close" size={16} color="surface" />
        </View>
      </Touchable>
    </View>
  );
}

type Props = FieldProps & {
  allowsPdf?: boolean;
  maxCount?: number;
  /** The `progress` of useAttachmentUpload. */
  progress?: number;
};

/** The value is a list of uploaded URLs and local files, so an item's URLs are a valid default value. */
export function AttachmentsField(props: Props): ReactElement {
  const { name, label, hint, allowsPdf, maxCount = MAX_ATTACHMENT_COUNT, progress } = props;
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const sources = useAttachmentSources(allowsPdf);
  const attachments: Attachment[] = field.value;
  const isUploading = progress !== undefined;
  const usage = t('media.usage', { used: attachments.length, limit: maxCount });

  async function addFiles(source: (typeof sources)[number]): Promise<void> {
    const picked = await source.pickFiles(maxCount - attachments.length);
    if (picked.length > 0) field.onChange([...getValues(name), ...picked].slice(0, maxCount));
  }

  return (
    <FieldFrame
      label={label}
      hint={sources.length + attachments.length > 0 ? [usage, hint].filter(Boolean).join(' · ') : undefined}
      error={fieldState.error?.message}
    >
      {sources.every(({ kind }) => kind === 'pdf') && <PhotoPermissionHint />}
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={index}
            attachment={attachment}
            number={index + 1}
            disabled={isUploading}
            onRemove={() => field.onChange(attachments.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        {attachments.length < maxCount &&
          sources.map((source) => (
            <Touchable
              key={source.kind}
              aria-label={source.label}
              disabled={isUploading}
              onPress={() => void addFiles(source)}
              className="items-center justify-center gap-1 rounded-control border border-dashed border-borderStrong"
              style={tileStyle}
            >
              <Icon name={source.icon} color="primary" />
              <Text strong variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
                {source.label}
              </Text>
            </Touchable>
          ))}
      </View>
      {isUploading && (
        <View className="gap-1 pt-1">
          <ProgressBar value={progress} max={1} label={t('media.uploading')} />
          <Text tabular variant="caption">{`${t('media.uploading')} ${Math.round(progress * 100)}%`}</Text>
        </View>
      )}
    </FieldFrame>
  );
}
