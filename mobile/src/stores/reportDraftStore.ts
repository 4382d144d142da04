import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ReportValues } from '@/types/reports';
import { useSessionStore } from './sessionStore';

export interface ReportDraft {
  id: string;
  values: ReportValues;
  /**
   * - `pending`: the server does not have these values yet.
   * - `synced`: it does. The copy is kept so that the draft opens without a signal.
   * - `rejected`: it refused them. They are sent again after the next change.
   * - `revision`: they are changes to a published report, and are sent only by Update.
   */
  state: 'pending' | 'synced' | 'rejected' | 'revision';
  savedAtMs: number;
}

interface ReportDraftState {
  /** By storage key. */
  drafts: Record<string, ReportDraft>;
}

// Each draft has a key of its own: Android cannot read a value of more than about 2 MB.
const KEY_PREFIX = 'skiffbook.reportDraft.';

export const useReportDraftStore = create<ReportDraftState>(() => ({ drafts: {} }));

/** Keys name the user and the business, so no other session reads or sends what they hold. */
function buildKey(id: string = ''): string {
  const { userId, businessId } = useSessionStore.getState();
  return `${KEY_PREFIX}${userId}.${businessId}.${id}`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function restoreReportDrafts(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await listKeys(KEY_PREFIX));
  const drafts = Object.fromEntries(
    entries.flatMap(([key, json]) => (json ? [[key, JSON.parse(json) as ReportDraft]] : [])),
  );
  useReportDraftStore.setState({ drafts });
}

/** The drafts of the signed-in user in the selected business, latest first. */
export function listReportDrafts(
  { drafts }: ReportDraftState = useReportDraftStore.getState(),
): ReportDraft[] {
  return Object.entries(drafts)
    .flatMap(([key, draft]) => (key.startsWith(buildKey()) ? draft : []))
    .sort((first, second) => second.savedAtMs - first.savedAtMs);
}

export function findReportDraft(
  id: string,
  { drafts }: ReportDraftState = useReportDraftStore.getState(),
): ReportDraft | undefined {
  return drafts[buildKey(id)];
}

export function useReportDrafts(): ReportDraft[] {
  // The keys depend on the session, so a change of business must render again.
  useSessionStore();
  return useReportDraftStore(useShallow((state) => listReportDrafts(state)));
}

export function useReportDraftState(id: string): ReportDraft['state'] | undefined {
  return useReportDraftStore((state) => findReportDraft(id, state)?.state);
}

/** Resolves once the draft is on disk. */
export function saveReportDraft(fields: Omit<ReportDraft, 'savedAtMs'>): Promise<void> {
  const key = buildKey(fields.id);
  const draft = { ...fields, savedAtMs: Date.now() };
  useReportDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
  return AsyncStorage.setItem(key, JSON.stringify(draft));
}

/** Does nothing when the device has no such draft. */
export async function setReportDraftState(id: string, state: ReportDraft['state']): Promise<void> {
  const draft = findReportDraft(id);
  if (draft) await saveReportDraft({ ...draft, state });
}

export function removeReportDraft(id: string): Promise<void> {
  const key = buildKey(id);
  const { [key]: removedDraft, ...drafts } = useReportDraftStore.getState().drafts;
  useReportDraftStore.setState({ drafts });
  return AsyncStorage.removeItem(key);
}

/** Removes the drafts of `userId` in every business. */
export async function removeUserReportDrafts(userId: string): Promise<void> {
  const keys = await listKeys(`${KEY_PREFIX}${userId}.`);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  await restoreReportDrafts();
}
