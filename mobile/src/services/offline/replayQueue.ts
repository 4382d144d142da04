import {
  getPrerequisiteId,
  listQueuedWrites,
  type QueuedWrite,
  removeSentWrite,
  updateWrite,
} from '@/stores/writeQueueStore';
import { showToast } from '@/utils/feedback';
import { ApiError, isTransientError } from '../ApiError';
import { refreshQueries } from '../queryClient';
import { sendWrite } from './sendWrite';

const MAX_SERVER_ERROR_COUNT = 5;

function findNextWrite(): QueuedWrite | undefined {
  const writes = listQueuedWrites();
  return writes.find(
    (write) =>
      write.status === 'pending' && !writes.some(({ id }) => id === getPrerequisiteId(write)),
  );
}

/** Returns false when the write must be tried again later. */
async function replayWrite(write: QueuedWrite): Promise<boolean> {
  try {
    await sendWrite(write);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return recordFailure(write, error);
  }
  // The saved record appears before the queued one disappears.
  await refreshQueries();
  await removeSentWrite(write.id);
  return true;
}

/** Returns whether the failure is final. */
async function recordFailure(write: QueuedWrite, error: ApiError): Promise<boolean> {
  if (isTransientError(error) || error.statusCode === 401) return false;
  const serverErrorCount = write.serverErrorCount + 1;
  if (error.statusCode >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    await updateWrite(write.id, { serverErrorCount });
    return false;
  }
  await updateWrite(write.id, { status: 'failed', errorCode: error.code });
  showToast('error', `A ${write.kind} couldn’t be sent. It’s kept on Home.`);
  await refreshQueries();
  return true;
}

/** Sends the current session's writes in order, one at a time. Returns false if it was interrupted. */
export async function replayQueue(): Promise<boolean> {
  for (let write = findNextWrite(); write; write = findNextWrite()) {
    if (!(await replayWrite(write))) return false;
  }
  return true;
}
