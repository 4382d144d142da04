export type MediaAdapters = Record<never, never>;
