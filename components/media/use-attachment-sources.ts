import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import { usePermission } from '@/lib/hooks/use-permission';
import { showBanner } from '@/lib/utils/banner';

import { PDF_TYPE } from './attachments';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** `pickFiles` never rejects. It resolves to an empty list after a cancellation, a refusal or a reported failure. */
type AttachmentSource = {
  kind: 'library' | 'camera' | 'pdf';
  label: string;
  icon: IconName;
  pickFiles: (maxCount: number) => Promise<LocalFile[]>;
};

/** The ways to add a file. A denied camera or photo library is left out. */
export function useAttachmentSources(allowsPdf = false): AttachmentSource[] {
  const { t } = useTranslation();
  const { photoPicker, files } = useAdapters();
  const library = usePermission('photos');
  const camera = usePermission('camera');

  async function pickPdf(): Promise<LocalFile[]> {
    const file = await files.pickDocument([PDF_TYPE]);
    if (!file) return [];
    if ((file.size ?? 0) <= MAX_FILE_BYTES) return [{ uri: file.uri, name: file.name, mimeType: PDF_TYPE }];
    showBanner('danger', t('common.errors.too_large'));
    return [];
  }

  function reportFailure(): LocalFile[] {
    showBanner('danger', t('media.pickFailed'));
    return [];
  }

  const sources: AttachmentSource[] = [];
  if (library.status !== 'denied') {
    sources.push({
      kind: 'library',
      label: t('media.library'),
      icon: 'image-multiple-outline',
      pickFiles: async (maxCount) =>
        (await library.request()) ? photoPicker.pickFromLibrary(maxCount).catch(reportFailure) : [],
    });
  }
  if (camera.status !== 'denied') {
    sources.push({
      kind: 'camera',
      label: t('media.camera'),
      icon: 'camera-outline',
      pickFiles: async () => ((await camera.request()) ? photoPicker.takePhoto().catch(reportFailure) : []),
    });
  }
  if (allowsPdf) {
    sources.push({
      kind: 'pdf',
      label: t('media.pdf'),
      icon: 'file-pdf-box',
      pickFiles: () => pickPdf().catch(reportFailure),
    });
  }
  return sources;
}
