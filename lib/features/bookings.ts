import type { Feature } from './types';

export const bookings: Feature = {};
