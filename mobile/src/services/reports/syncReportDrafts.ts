import { isOffline, useConnectivityStore } from '@/stores/connectivityStore';
import {
  findReportDraft,
  listReportDrafts,
  removeReportDraft,
  type ReportDraft,
  setReportDraftState,
  useReportDraftStore,
} from '@/stores/reportDraftStore';
import { useSessionStore } from '@/stores/sessionStore';
import { ApiError, hasErrorCode } from '../ApiError';
import { queryClient } from '../queryClient';
import { putReport, serializeWrite } from './reportRequests';

const SYNC_DELAY_MS = 1200;
const RETRY_DELAY_MS = 30_000;
const MAX_SYNCED_COPY_COUNT = 10;
/** The same values would be refused again. */
const REJECTION_STATUS_CODES = [400, 404, 413];

/** Resolves with the draft's next state, or rejects when a retry can succeed. */
async function sendDraft({ id, values }: ReportDraft): Promise<ReportDraft['state']> {
  try {
    await putReport(id, values, { draftOnly: true });
    void queryClient.invalidateQueries({ queryKey: ['reports', 'draft'] });
    return 'synced';
  } catch (error) {
    if (hasErrorCode(error, 'REPORT_PUBLISHED')) return 'revision';
    if (error instanceof ApiError && REJECTION_STATUS_CODES.includes(error.statusCode)) {
      return 'rejected';
    }
    throw error;
  }
}

async function syncDraft(id: string): Promise<void> {
  const draft = findReportDraft(id);
  if (draft?.state !== 'pending') return;
  const nextState = await sendDraft(draft);
  // A draft that changed during the request stays pending.
  if (findReportDraft(id) === draft) await setReportDraftState(id, nextState);
}

export async function syncReportDrafts(): Promise<void> {
  for (const { id } of listReportDrafts().reverse()) await serializeWrite(() => syncDraft(id));
  const syncedDrafts = listReportDrafts().filter((draft) => draft.state === 'synced');
  for (const { id } of syncedDrafts.slice(MAX_SYNCED_COPY_COUNT)) await removeReportDraft(id);
}

/** Syncs after typing pauses, after a sign-in and when the signal returns. Returns a cleanup. */
export function watchReportDrafts(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isOffline() || !listReportDrafts().some((draft) => draft.state === 'pending')) return;
    timer = setTimeout(() => {
      syncReportDrafts().catch(() => scheduleSync(RETRY_DELAY_MS));
    }, delayMs);
  }

  const cleanups = [useReportDraftStore, useSessionStore, useConnectivityStore].map((store) =>
    store.subscribe(() => scheduleSync(SYNC_DELAY_MS)),
  );
  return (): void => {
    for (const cleanup of cleanups) cleanup();
    clearTimeout(timer);
  };
}
