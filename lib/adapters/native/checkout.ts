import type { CheckoutAdapters } from '@/lib/adapters/types/checkout';

export const checkoutAdapters: CheckoutAdapters = {};
