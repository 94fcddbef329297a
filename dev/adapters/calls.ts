import type { CallAdapters } from '@/lib/adapters/types/calls';

export const callAdapters: CallAdapters = {};
