import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/lib/adapters/types/core';

const A4_POINTS = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

async function shareFile({ name, mimeType, content }: Parameters<Files['shareFile']>[0]): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:%#?]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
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
  // React Native's FormData streams a file from this descriptor, which the DOM types do not know.
  toUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }) as unknown as Blob,
  shareFile,
  shareHtmlAsPdf: async ({ name, html }) => {
    const printed = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    const content = await printed.arrayBuffer();
    printed.delete();
    await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
  },
};
