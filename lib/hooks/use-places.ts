import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import type {
  Place,
  PlaceCategory,
  PlaceDetail,
  PlaceImport,
  PlaceInput,
  PlaceList,
} from '@/lib/api/generated/madang.schemas';
import {
  confirmPlaceImport,
  createPlace,
  deletePlace,
  getPlace,
  listPlaces,
  previewPlaceImport,
  updatePlace,
} from '@/lib/api/generated/places';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

type ImportSource = { category: PlaceCategory; file: LocalFile };

export function usePlaces(category: PlaceCategory): UseQueryResult<PlaceList> {
  return useQuery({ queryKey: ['places', category], queryFn: () => listPlaces({ category }) });
}

export function usePlace(id: string): UseQueryResult<PlaceDetail> {
  return useQuery({ queryKey: ['places', id], queryFn: () => getPlace(id) });
}

/** Creates a place, or updates the one with `id`. */
export function useSavePlace(id?: string): ApiMutation<Place, PlaceInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: PlaceInput) => (id ? updatePlace(id, input) : createPlace(input)),
    invalidates: ['places'],
    successMessage: t('common.saved'),
  });
}

export function useDeletePlace(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deletePlace, invalidates: ['places'], successMessage: t('common.deleted') });
}

export function usePreviewPlaceImport(): ApiMutation<PlaceImport, ImportSource> {
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async ({ category, file }: ImportSource) =>
      previewPlaceImport({ category, file: await files.toUploadPart(file) }),
  });
}

export function useConfirmPlaceImport(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: confirmPlaceImport,
    invalidates: ['places'],
    successMessage: t('nearby.import.done'),
  });
}
