import type { Adapters } from '@/adapters/Adapters';
import { createFakePush } from '../fakePush';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserMediaAdapters } from './browserMediaAdapters';
import { downloadTextFile } from './downloadTextFile';
import { shareLinkInDialog } from './shareLinkInDialog';

export const browserAdapters: Adapters = {
  secureStore: localStorage,
  DateTimePicker: BrowserDateTimePicker,
  push: createFakePush(),
  shareLink: shareLinkInDialog,
  shareTextFile: downloadTextFile,
  ...browserMediaAdapters,
};
