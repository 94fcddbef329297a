import type { Feature } from './types';

export const community: Feature = {};
