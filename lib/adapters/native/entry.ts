import type { EntryAdapters } from '@/lib/adapters/types/entry';

import { beacons } from './beacons';
import { geofences } from './geofences';

export const entryAdapters: EntryAdapters = { beacons, geofences };
