import { type ComponentType, createContext, useContext } from 'react';
import type { StateStorage } from 'zustand/middleware';
import type { MediaAdapters } from './MediaAdapters';
import type { PushGateway } from './PushGateway';
import type { RichTextEditorProps } from './RichTextEditor';
import type { TextFile } from './TextFile';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `2027-03-12` or `07:00`, according to `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** The device-specific parts of the app. Each entry point passes its own set to `<App>`. */
export interface Adapters extends MediaAdapters {
  secureStore: StateStorage;
  push: PushGateway;
  RichTextEditor: ComponentType<RichTextEditorProps>;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Opens the share sheet, and resolves with whether the link was shared. */
  shareLink: (title: string, url: string) => Promise<boolean>;
  /** Opens the share sheet with a file. */
  shareTextFile: (file: TextFile) => Promise<void>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
