import { z } from 'zod';

import type { LocalFile } from '@/lib/adapters/types/core';

export const MAX_ATTACHMENT_COUNT = 5;
export const PDF_TYPE = 'application/pdf';

/** The URL of an uploaded file, or a file that is still on the phone. */
export type Attachment = string | LocalFile;

export const attachmentsSchema = z
  .array(z.union([z.string(), z.object({ uri: z.string(), name: z.string(), mimeType: z.string() })]))
  .max(MAX_ATTACHMENT_COUNT);

/** The file name of a PDF, and undefined for a photo. */
export function getDocumentName(attachment: Attachment): string | undefined {
  if (typeof attachment !== 'string') return attachment.mimeType === PDF_TYPE ? attachment.name : undefined;
  const [, encodedName] = attachment.split('.pdf?name=');
  return encodedName && decodeURIComponent(encodedName);
}
