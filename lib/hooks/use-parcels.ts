import { useTranslation } from 'react-i18next';

import type { Parcel, ParcelInput, ParcelStatus } from '@/lib/api/generated/madang.schemas';
import { createParcel, deleteParcel, listParcels, recordParcelPickup } from '@/lib/api/generated/parcels';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useParcels(status: ParcelStatus, search: string): PagedQuery<Parcel> {
  return usePagedQuery({
    queryKey: ['parcels', status, search],
    fetchPage: (cursor) => listParcels({ status, search: search || undefined, cursor }),
  });
}

export function useCreateParcel(): ApiMutation<void, ParcelInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: createParcel, invalidates: ['parcels'], successMessage: t('parcels.recorded') });
}

export function useRecordParcelPickup(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: recordParcelPickup,
    invalidates: ['parcels'],
    successMessage: t('parcels.pickupRecorded'),
  });
}

export function useDeleteParcel(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteParcel, invalidates: ['parcels'], successMessage: t('common.deleted') });
}
