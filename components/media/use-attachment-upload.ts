import { useRef, useState } from 'react';

import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import { uploadMedia } from '@/lib/api/generated/media';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';

import type { Attachment } from './attachments';

/** The server deletes an unattached upload after a day. */
const UPLOAD_REUSE_MS = 12 * 60 * 60 * 1000;

type AttachmentUpload = {
  /**
   * Resolves to the URLs in the same order. A failure shows its banner and rejects; a retry skips finished files.
   * An upload belongs to one item, so a form whose id can change passes it as `itemId`.
   */
  uploadAttachments: (attachments: Attachment[], itemId?: string) => Promise<string[]>;
  /** From 0 to 1 during an upload, and undefined otherwise. Pass it to AttachmentsField. */
  progress: number | undefined;
};

export function useAttachmentUpload(): AttachmentUpload {
  const { files } = useAdapters();
  const [progress, setProgress] = useState<number>();
  const uploadsRef = useRef(new Map<string, { url: string; uploadTime: number }>());

  async function uploadFile(file: LocalFile, itemId: string, onProgress: (fraction: number) => void): Promise<string> {
    const uploadKey = itemId + file.uri;
    const previous = uploadsRef.current.get(uploadKey);
    if (previous && Date.now() - previous.uploadTime < UPLOAD_REUSE_MS) return previous.url;
    onProgress(0);
    const { url } = await uploadMedia(
      { file: await files.toUploadPart(file) },
      { onUploadProgress: (event) => onProgress(event.progress ?? 0) },
    );
    uploadsRef.current.set(uploadKey, { url, uploadTime: Date.now() });
    return url;
  }

  async function uploadAll({ attachments, itemId }: { attachments: Attachment[]; itemId: string }): Promise<string[]> {
    const urls: string[] = [];
    try {
      for (const [index, attachment] of attachments.entries()) {
        const onProgress = (fraction: number): void => setProgress((index + fraction) / attachments.length);
        urls.push(typeof attachment === 'string' ? attachment : await uploadFile(attachment, itemId, onProgress));
      }
    } finally {
      setProgress(undefined);
    }
    // The same file picked twice has one URL, and the server refuses a repeated URL.
    return [...new Set(urls)];
  }

  const { mutateAsync } = useApiMutation({ mutationFn: uploadAll });
  return { uploadAttachments: (attachments, itemId = '') => mutateAsync({ attachments, itemId }), progress };
}
