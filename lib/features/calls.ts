import type { Feature } from './types';

export const calls: Feature = {};
