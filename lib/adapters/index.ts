import { createContext, use } from 'react';

import type { CallAdapters } from './types/calls';
import type { CheckoutAdapters } from './types/checkout';
import type { CoreAdapters } from './types/core';
import type { EntryAdapters } from './types/entry';
import type { MediaAdapters } from './types/media';
import type { NotificationAdapters } from './types/notifications';

/** Everything that needs native code. The entry point passes native implementations or fakes. */
export type Adapters = CoreAdapters &
  NotificationAdapters &
  MediaAdapters &
  EntryAdapters &
  CallAdapters &
  CheckoutAdapters;

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
