import { useEffect } from 'react';

import { useAdapters } from '@/lib/adapters';
import type { PhotoStore } from '@/lib/adapters/types/media';
import { useAccountStorage } from '@/lib/stores/account-storage';

function deleteUnusedPhotos(photoStore: PhotoStore): void {
  if (!useAccountStorage.persist.hasHydrated()) return;
  const storedValues = JSON.stringify(useAccountStorage.getState().values);
  photoStore.deletePhotos((fileName) => !storedValues.includes(fileName));
}

/** Deletes the photos that no draft refers to, at launch and at sign-out. No open form holds a photo at those times. */
export function DraftPhotoCleaner(): null {
  const { photoStore } = useAdapters();
  useEffect(() => {
    deleteUnusedPhotos(photoStore);
    return () => deleteUnusedPhotos(photoStore);
  }, [photoStore]);
  return null;
}
