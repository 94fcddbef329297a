import type { Feature } from './types';

export const fees: Feature = {};
