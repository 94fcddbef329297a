import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, RowGroup, Touchable } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import { sendRequest } from '@/lib/api/client';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';

import { getDocumentName, PDF_TYPE } from './attachments';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

const DOWNLOAD_TIMEOUT_MS = 120_000;

function DocumentRow({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const name = getDocumentName(url) ?? url;
  const download = useApiMutation({
    mutationFn: async () => {
      const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
      const content = await sendRequest<ArrayBuffer>({ method: 'GET', url }, options);
      await files.shareFile({ name, mimeType: PDF_TYPE, content });
    },
  });
  return (
    <Row
      icon="file-pdf-box"
      tone="danger"
      title={name}
      subtitle={t(download.isPending ? 'media.downloading' : 'media.openDocument')}
      trailing={<Icon name="tray-arrow-down" color="textSecondary" />}
      onPress={() => download.isPending || download.mutate()}
    />
  );
}

/** Rows of two photos. With an odd count, the first photo has a row of its own. */
function splitIntoRows(photoUrls: string[]): string[][] {
  const rows = photoUrls.length % 2 === 1 ? [photoUrls.slice(0, 1)] : [];
  for (let index = rows.length; index < photoUrls.length; index += 2) rows.push(photoUrls.slice(index, index + 2));
  return rows;
}

/** An item's photos, which open in the full-screen viewer, and its PDFs. Renders nothing without `urls`. */
export function AttachmentGallery({ urls }: { urls: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  if (urls.length === 0) return null;
  const documentUrls = urls.filter(getDocumentName);
  const photoUrls = urls.filter((url) => !documentUrls.includes(url));
  return (
    <View className="gap-2">
      {splitIntoRows(photoUrls).map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((url) => (
            <Touchable
              key={url}
              aria-label={t('media.openPhoto', { number: photoUrls.indexOf(url) + 1 })}
              onPress={() => setOpenIndex(photoUrls.indexOf(url))}
              className="flex-1"
            >
              <MediaImage url={url} thumbnail={row.length > 1} className="aspect-[4/3] w-full rounded-control" />
            </Touchable>
          ))}
        </View>
      ))}
      {documentUrls.length > 0 && (
        <RowGroup>
          {documentUrls.map((url) => (
            <DocumentRow key={url} url={url} />
          ))}
        </RowGroup>
      )}
      {openIndex !== undefined && (
        <PhotoViewer urls={photoUrls} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
