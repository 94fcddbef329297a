import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/lib/adapters/types/core';

function downloadBlob(name: string, blob: Blob): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

/** The browser's file chooser and downloads. A PDF downloads as its HTML source. */
export const files: Files = {
  pickDocument: async (mimeTypes) => {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, size: asset.size, mimeType: asset.mimeType ?? '' };
  },
  toUploadPart: async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
  shareFile: async ({ name, mimeType, content }) => downloadBlob(name, new Blob([content], { type: mimeType })),
  shareHtmlAsPdf: async ({ name, html }) => downloadBlob(`${name}.html`, new Blob([html], { type: 'text/html' })),
};
