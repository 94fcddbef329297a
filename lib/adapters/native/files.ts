import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files, LocalFile } from '@/lib/adapters/types/core';
import { ApiError } from '@/lib/api/error';

import { photoStore } from './photo-store';

const A4_POINTS = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

async function shareFile({ name, mimeType, content }: Parameters<Files['shareFile']>[0]): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:%#?]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

async function toUploadPart({ uri: storedUri, name, mimeType }: LocalFile): Promise<Blob> {
  const uri = photoStore.resolveUri(storedUri);
  // React Native reports a missing file as a network failure, which a retry cannot fix.
  if (!new File(uri).exists) throw new ApiError('missing_local_file');
  // React Native's FormData streams a file from this descriptor, which the DOM types do not know.
  return { uri, name, type: mimeType } as unknown as Blob;
}

export const files: Files = {
  pickDocument: async (mimeTypes) => {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    return (
      asset && {
        uri: asset.uri,
        name: asset.name,
        size: asset.size,
        mimeType: asset.mimeType ?? 'application/octet-stream',
      }
    );
  },
  toUploadPart,
  shareFile,
  shareHtmlAsPdf: async ({ name, html }) => {
    const printed = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    const content = await printed.arrayBuffer();
    printed.delete();
    await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
  },
};
