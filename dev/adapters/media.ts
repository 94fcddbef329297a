import type { MediaAdapters } from '@/lib/adapters/types/media';

export const mediaAdapters: MediaAdapters = {};
