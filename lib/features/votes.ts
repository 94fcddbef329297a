import type { Feature } from './types';

export const votes: Feature = {};
