import type { Adapters } from '@/adapters/Adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserMediaAdapters } from './browserMediaAdapters';
import { shareLinkInDialog } from './shareLinkInDialog';

export const browserAdapters: Adapters = {
  secureStore: localStorage,
  DateTimePicker: BrowserDateTimePicker,
  shareLink: shareLinkInDialog,
  ...browserMediaAdapters,
};
