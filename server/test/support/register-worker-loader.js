import { isMainThread } from 'node:worker_threads';

// Vitest transforms only the modules of the main thread, so worker threads need their own loader.
if (!isMainThread) (await import('tsx/esm/api')).register();
