import type { Feature } from './types';

export const neighbourhood: Feature = {};
