import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Adapters } from '../Adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeMediaAdapters } from './nativeMediaAdapters';
import { NativeRichTextEditor } from './NativeRichTextEditor';
import { nullPushGateway } from './nullPushGateway';
import { shareLink } from './shareLink';
import { shareTextFile } from './shareTextFile';

export const nativeAdapters: Adapters = {
  secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  DateTimePicker: NativeDateTimePicker,
  RichTextEditor: NativeRichTextEditor,
  push: nullPushGateway,
  shareLink,
  shareTextFile,
  ...nativeMediaAdapters,
};
