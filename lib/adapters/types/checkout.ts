export type CheckoutAdapters = object;
