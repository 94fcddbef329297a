import { useRef, useState } from 'react';

import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import { uploadMedia } from '@/lib/api/generated/media';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';

import type { Attachment } from './attachments';

/** The server deletes an unattached upload after a day. */
const UPLOAD_REUSE_MS = 12 * 60 * 60 * 1000;

type AttachmentUpload = {
  /** Resolves to the URLs in the same order. A failure shows its banner and rejects; a retry skips finished files. */
  uploadAttachments: (attachments: Attachment[]) => Promise<string[]>;
  /** From 0 to 1 during an upload, and undefined otherwise. Pass it to AttachmentsField. */
  progress: number | undefined;
};

export function useAttachmentUpload(): AttachmentUpload {
  const { files } = useAdapters();
  const [progress, setProgress] = useState<number>();
  const uploadsRef = useRef(new Map<string, { url: string; uploadTime: number }>());

  async function uploadFile(file: LocalFile, onProgress: (fraction: number) => void): Promise<string> {
    const previous = uploadsRef.current.get(file.uri);
    if (previous && Date.now() - previous.uploadTime < UPLOAD_REUSE_MS) return previous.url;
    onProgress(0);
    const { url } = await uploadMedia(
      { file: await files.toUploadPart(file) },
      { onUploadProgress: (event) => onProgress(event.progress ?? 0) },
    );
    uploadsRef.current.set(file.uri, { url, uploadTime: Date.now() });
    return url;
  }

  async function uploadAll(attachments: Attachment[]): Promise<string[]> {
    const urls: string[] = [];
    try {
      for (const [index, attachment] of attachments.entries()) {
        const onProgress = (fraction: number): void => setProgress((index + fraction) / attachments.length);
        urls.push(typeof attachment === 'string' ? attachment : await uploadFile(attachment, onProgress));
      }
    } finally {
      setProgress(undefined);
    }
    // The same file picked twice has one URL, and the server refuses a repeated URL.
    return [...new Set(urls)];
  }

  return { uploadAttachments: useApiMutation({ mutationFn: uploadAll }).mutateAsync, progress };
}
