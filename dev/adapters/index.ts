import type { Adapters } from '@/lib/adapters';

import { callAdapters } from './calls';
import { checkoutAdapters } from './checkout';
import { coreAdapters } from './core';
import { entryAdapters } from './entry';
import { mediaAdapters } from './media';
import { notificationAdapters } from './notifications';

export const fakeAdapters: Adapters = {
  ...coreAdapters,
  ...notificationAdapters,
  ...mediaAdapters,
  ...entryAdapters,
  ...callAdapters,
  ...checkoutAdapters,
};
