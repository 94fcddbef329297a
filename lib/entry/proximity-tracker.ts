import type { Adapters } from '@/lib/adapters';

import { isPositionNearComplex, type Proximity } from './auto-entry';
import { getEntryValue } from './storage';

const REQUEST_INTERVAL_MS = 5000;
/** A result stays valid while the next request is in progress. */
const RESULT_LIFETIME_MS = 2 * REQUEST_INTERVAL_MS;

/** Whether the phone is near the complex, from the latest position that was requested. */
export class ProximityTracker {
  isLocationEnabled = true;
  private requestTime = -Infinity;
  private result: { proximity: Proximity; time: number } = { proximity: 'unknown', time: -Infinity };

  constructor(private readonly location: Adapters['location']) {}

  getProximity(): Proximity {
    return Date.now() - this.result.time < RESULT_LIFETIME_MS ? this.result.proximity : 'unknown';
  }

  /** Does nothing within REQUEST_INTERVAL_MS of the previous request. */
  async refreshPosition(): Promise<void> {
    if (Date.now() - this.requestTime < REQUEST_INTERVAL_MS) return;
    this.requestTime = Date.now();
    this.isLocationEnabled = await this.location.isEnabled();
    const position = await this.location.getPosition();
    if (!position) return;
    const isNear = isPositionNearComplex(position, getEntryValue('complexPositions') ?? []);
    this.result = { proximity: isNear ? 'near' : 'away', time: Date.now() };
  }
}
