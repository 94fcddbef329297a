import type { Feature } from './types';

export const entry: Feature = {};
