import type { Adapters } from '@/adapters/Adapters';
import { createFakePush } from '../fakePush';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserMediaAdapters } from './browserMediaAdapters';
import { BrowserRichTextEditor } from './BrowserRichTextEditor';
import { downloadTextFile } from './downloadTextFile';
import { shareLinkInDialog } from './shareLinkInDialog';

export const browserAdapters: Adapters = {
  secureStore: localStorage,
  DateTimePicker: BrowserDateTimePicker,
  RichTextEditor: BrowserRichTextEditor,
  push: createFakePush(),
  shareLink: shareLinkInDialog,
  shareTextFile: downloadTextFile,
  ...browserMediaAdapters,
};
