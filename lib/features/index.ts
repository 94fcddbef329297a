import { announcements } from './announcements';
import { bookings } from './bookings';
import { calls } from './calls';
import { community } from './community';
import { entry } from './entry';
import { fees } from './fees';
import { media } from './media';
import { neighbourhood } from './neighbourhood';
import { notifications } from './notifications';
import { office } from './office';
import { parking } from './parking';
import { votes } from './votes';
import type { Feature } from './types';

/** The order here is the order of shortcuts, console rows and overlays. */
export const features: Feature[] = [
  notifications,
  office,
  entry,
  fees,
  parking,
  bookings,
  announcements,
  votes,
  community,
  calls,
  neighbourhood,
  media,
];
