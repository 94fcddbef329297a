import type { CheckoutAdapters } from '@/lib/adapters/types/checkout';

import { CheckoutWebView } from './CheckoutWebView';

export const checkoutAdapters: CheckoutAdapters = { CheckoutView: CheckoutWebView };
