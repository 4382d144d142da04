import type { Adapters } from '@/adapters/Adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

export const browserAdapters: Adapters = {
  secureStore: localStorage,
  DateTimePicker: BrowserDateTimePicker,
};
