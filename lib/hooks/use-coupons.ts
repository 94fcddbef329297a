import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  claimCoupon,
  createCoupon,
  deleteCoupon,
  getCoupon,
  listClaimedCoupons,
  updateCoupon,
} from '@/lib/api/generated/coupons';
import type { Coupon, CouponInput } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

// Coupons share the live topic of their places.

/** Persisted, so that a code can be shown in a shop without reception. */
export function useClaimedCoupons(enabled = true): PagedQuery<Coupon> {
  return usePagedQuery({
    queryKey: ['places', 'claimedCoupons'],
    fetchPage: (cursor) => listClaimedCoupons({ cursor }),
    persist: true,
    enabled,
  });
}

export function useCoupon(id: string): UseQueryResult<Coupon> {
  return useQuery({ queryKey: ['places', 'coupon', id], queryFn: () => getCoupon(id) });
}

export function useClaimCoupon(): ApiMutation<Coupon, string> {
  return useApiMutation({ mutationFn: claimCoupon, invalidates: ['places'] });
}

/** Creates a coupon for the place, or updates the one with `id`. */
export function useSaveCoupon(placeId: string, id?: string): ApiMutation<Coupon, CouponInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: CouponInput) => (id ? updateCoupon(id, input) : createCoupon(placeId, input)),
    invalidates: ['places'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteCoupon(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteCoupon, invalidates: ['places'], successMessage: t('common.deleted') });
}
