import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSessionStore } from './sessionStore';

/** Unsent text, by user and guest. */
type MessageDrafts = Record<string, string | undefined>;

const useMessageDraftStore = create<MessageDrafts>()(
  persist(() => ({}), {
    name: 'skiffbook.messageDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getDraftKey(guestId: string): string {
  return `${useSessionStore.getState().userId}.${guestId}`;
}

/** The text in a thread's composer. It survives leaving the thread and restarting the app. */
export function useMessageDraft(guestId: string): string {
  return useMessageDraftStore((drafts) => drafts[getDraftKey(guestId)] ?? '');
}

export function setMessageDraft(guestId: string, text: string): void {
  useMessageDraftStore.setState({ [getDraftKey(guestId)]: text || undefined });
}

export function removeUserMessageDrafts(userId: string): void {
  const otherEntries = Object.entries(useMessageDraftStore.getState()).filter(
    ([key]) => !key.startsWith(`${userId}.`),
  );
  useMessageDraftStore.setState(Object.fromEntries(otherEntries), true);
}
