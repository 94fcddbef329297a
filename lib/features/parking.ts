import type { Feature } from './types';

export const parking: Feature = {};
