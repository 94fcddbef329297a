import type { Feature } from './types';

export const notifications: Feature = {};
