import type { MediaAdapters } from '../MediaAdapters';

export const nativeMediaAdapters: MediaAdapters = {};
