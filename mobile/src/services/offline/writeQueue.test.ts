import { buildBooking } from '@test/fixtures';
import { respondWithError, stubApi } from '@test/stubApi';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import {
  discardWrite,
  enqueueWrite,
  listQueuedWrites,
  queueMessage,
  restoreWriteQueue,
  useWriteQueueStore,
  type Write,
} from '@/stores/writeQueueStore';
import { setServerUrl } from '../apiClient';
import { replayQueue } from './replayQueue';
import { sendOrQueueWrite } from './sendWrite';
import { watchWriteQueue } from './watchWriteQueue';

const BOOKING_WRITE = {
  kind: 'booking',
  request: { id: 'booking' },
  preview: buildBooking(),
} as Write;
const PAYMENT_WRITE = {
  kind: 'payment',
  request: { id: 'payment' },
  bookingId: 'booking',
} as Write;

function signIn(userId = 'sam', businessId = 'business') {
  useSessionStore.setState({ token: `${userId}-token`, userId, businessId });
}

/** Queues a booking, a payment for it, and an unrelated message. */
async function queueWrites() {
  await enqueueWrite(BOOKING_WRITE, useSessionStore.getState());
  await enqueueWrite(PAYMENT_WRITE, useSessionStore.getState());
  await queueMessage({ id: 'message', guestId: 'guest', body: 'See you at seven' });
}

/** Accepts every write, unless `respondToBooking` is given. Returns the ids that it accepted. */
function stubWrites(respondToBooking?: (request: Request) => Response | Promise<Response>) {
  const acceptedIds: string[] = [];
  async function acceptWrite(request: Request) {
    acceptedIds.push((await request.json()).id);
    return Response.json(buildBooking());
  }
  stubApi({
    'POST /bookings': respondToBooking ?? acceptWrite,
    'POST /bookings/booking/payments': acceptWrite,
    'POST /messages': acceptWrite,
  });
  return acceptedIds;
}

async function replayRepeatedly(replayCount: number) {
  for (let index = 0; index < replayCount; index += 1) await replayQueue();
}

beforeEach(() => {
  jest.useFakeTimers();
  setServerUrl('http://localhost');
  useWriteQueueStore.setState({ writes: [] });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  signIn();
});

it('sends writes in the order in which they were queued', async () => {
  await queueWrites();
  const acceptedIds = stubWrites();

  await replayQueue();

  expect(acceptedIds).toEqual(['booking', 'payment', 'message']);
});

it('restores writes after a restart', async () => {
  await queueWrites();
  useWriteQueueStore.setState({ writes: [] });

  await restoreWriteQueue();

  expect(listQueuedWrites()).toHaveLength(3);
});

it('discards the payment of a discarded booking', async () => {
  await queueWrites();

  await discardWrite('booking');

  expect(listQueuedWrites()).toMatchObject([{ id: 'message' }]);
});

it('fails a booking on 409, holds its payment and sends the rest', async () => {
  await queueWrites();
  stubWrites(respondWithError(409, 'BOOKING_CONFLICT'));

  await replayQueue();

  expect(listQueuedWrites()).toMatchObject([
    { id: 'booking', status: 'failed', errorCode: 'BOOKING_CONFLICT' },
    { id: 'payment', status: 'pending' },
  ]);
});

it.each([
  [429, 10, 'pending'],
  [503, 10, 'pending'],
  [500, 4, 'pending'],
  [500, 5, 'failed'],
  [400, 1, 'failed'],
])('leaves a write that got %i, %i times, %s', async (statusCode, replayCount, expectedStatus) => {
  await queueWrites();
  stubWrites(respondWithError(statusCode, 'ERROR'));

  await replayRepeatedly(replayCount);

  expect(listQueuedWrites()[0]?.status).toBe(expectedStatus);
});

it('doubles the delay between attempts', async () => {
  await queueWrites();
  stubWrites(respondWithError(429, 'TOO_MANY_REQUESTS'));

  const stopWatching = watchWriteQueue();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 500);
  stopWatching();

  expect(fetch).toHaveBeenCalledTimes(4);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await queueWrites();
    stubWrites(respondWithError(401, 'UNAUTHORIZED'));
    await replayQueue();
  });

  it.each([
    ['sam', 'business', ['booking', 'payment', 'message']],
    ['alex', 'business', []],
    ['sam', 'another business', []],
  ])('sends for %s in %s the writes %j', async (userId, businessId, expectedIds) => {
    signIn(userId, businessId);
    const acceptedIds = stubWrites();

    await replayQueue();

    expect(acceptedIds).toEqual(expectedIds);
  });

  it('shows another user none of the writes', () => {
    signIn('alex');

    expect(listQueuedWrites()).toEqual([]);
  });
});

describe('a new write', () => {
  it('joins the queue under the same id after 15 seconds without a response', async () => {
    stubWrites(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

    void sendOrQueueWrite(BOOKING_WRITE);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(listQueuedWrites()).toMatchObject([{ id: 'booking', status: 'pending' }]);
  });

  it('is kept for its user when the session has expired', async () => {
    stubWrites(respondWithError(401, 'UNAUTHORIZED'));

    await sendOrQueueWrite(BOOKING_WRITE);
    signIn();

    expect(listQueuedWrites()).toHaveLength(1);
  });

  it('reports a refusal to its form', async () => {
    stubWrites(respondWithError(409, 'BOOKING_CONFLICT'));

    await expect(sendOrQueueWrite(BOOKING_WRITE)).rejects.toMatchObject({ statusCode: 409 });
  });
});
