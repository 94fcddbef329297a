import type { CheckoutAdapters } from '@/lib/adapters/types/checkout';

import { SimulatedCheckout } from './SimulatedCheckout';

export const checkoutAdapters: CheckoutAdapters = { CheckoutView: SimulatedCheckout };
