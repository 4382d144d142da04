import type { MediaAdapters } from '@/adapters/MediaAdapters';

export const browserMediaAdapters: MediaAdapters = {};
