import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Adapters } from '../Adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeMediaAdapters } from './nativeMediaAdapters';
import { nullPushGateway } from './nullPushGateway';
import { shareLink } from './shareLink';
import { shareTextFile } from './shareTextFile';

export const nativeAdapters: Adapters = {
  secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  DateTimePicker: NativeDateTimePicker,
  push: nullPushGateway,
  shareLink,
  shareTextFile,
  ...nativeMediaAdapters,
};
