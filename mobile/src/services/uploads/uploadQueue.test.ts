import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileUploadRequest } from '@/adapters/MediaAdapters';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import {
  listQueuedUploads,
  type UploadFields,
  useUploadQueueStore,
  useUploadStatusStore,
} from '@/stores/uploadQueueStore';
import { setServerUrl } from '../apiClient';
import { queuePhotos, removeUserUploads } from './queuePhotos';
import { waitForUploads } from './waitForUploads';
import { watchUploadQueue } from './watchUploadQueue';

jest.mock('./compressPhoto', () => ({ compressPhoto: async (uri: string) => uri }));

const files = {
  saveFile: jest.fn(),
  getFileUri: jest.fn(),
  uploadFile: jest.fn<Promise<Response>, [string, FileUploadRequest]>(),
  deleteFile: jest.fn(),
};
let stopWatching: () => void;

function signIn(userId = 'sam', businessId = 'business') {
  stopWatching?.();
  useSessionStore.setState({ token: `${userId}-token`, userId, businessId });
  stopWatching = watchUploadQueue(files);
  return jest.advanceTimersByTimeAsync(0);
}

/** Queues the photos, and lets the uploader run until it is idle. */
async function addPhotos(photoCount: number, fields: UploadFields = {}) {
  const photoIds = await queuePhotos(files, Array(photoCount).fill({ uri: 'photo.jpg', fields }));
  await jest.advanceTimersByTimeAsync(0);
  return photoIds;
}

function refuseNextUpload(status: number, code: string) {
  files.uploadFile.mockResolvedValueOnce(Response.json({ code }, { status }));
}

function failNextUpload() {
  files.uploadFile.mockRejectedValueOnce(new Error('Network request failed'));
}

function listSentFields() {
  return files.uploadFile.mock.calls.map(([, request]) => request.fields);
}

beforeEach(async () => {
  jest.useFakeTimers();
  setServerUrl('http://localhost');
  files.uploadFile.mockImplementation(async (id) => Response.json({ id }));
  useUploadQueueStore.setState({ uploads: [] });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  await signIn();
});

it('sends the fields that have a value, as the current session', async () => {
  const [id] = await addPhotos(1, { lat: 0, lng: 32.5, tripId: null });

  expect(listSentFields()).toEqual([{ id, lat: '0', lng: '32.5' }]);
  expect(files.uploadFile.mock.lastCall?.[1].headers).toEqual({
    authorization: 'Bearer sam-token',
    'x-business-id': 'business',
  });
});

it('deletes the local file of each uploaded photo, in order', async () => {
  const photoIds = await addPhotos(2);

  expect(files.deleteFile.mock.calls.flat()).toEqual(photoIds);
});

it('reports progress', async () => {
  files.uploadFile.mockImplementationOnce(
    (_id, { onProgress }) => new Promise(() => onProgress(0.4)),
  );

  const [id = ''] = await addPhotos(1);

  expect(useUploadStatusStore.getState()[id]).toEqual({ progress: 0.4 });
});

it('stores an unsent photo on disk', async () => {
  failNextUpload();

  const [id] = await addPhotos(1);

  expect(await AsyncStorage.getItem('skiffbook.uploadQueue')).toContain(id);
});

it('queues none of the photos when one cannot be stored', async () => {
  files.saveFile.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(addPhotos(2)).rejects.toMatchObject({ code: 'PHOTO_NOT_STORED' });

  expect(listQueuedUploads()).toEqual([]);
});

it('stops after a network error, and resumes with the same ids on reconnect', async () => {
  failNextUpload();
  const [firstId, secondId] = await addPhotos(2);

  useConnectivityStore.setState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentFields()).toEqual([{ id: firstId }, { id: firstId }, { id: secondId }]);
});

it('keeps a refused photo and continues with the next', async () => {
  refuseNextUpload(400, 'INVALID_IMAGE');

  const [refusedId] = await addPhotos(2);

  expect(listQueuedUploads()).toMatchObject([{ id: refusedId }]);
});

it('uploads without tripId when the trip has been deleted', async () => {
  refuseNextUpload(404, 'NOT_FOUND');

  const [id] = await addPhotos(1, { tripId: 'trip' });

  expect(listSentFields()).toEqual([{ id, tripId: 'trip' }, { id }]);
});

it.each([
  ['sam', 'business', 0],
  ['alex', 'business', 1],
  ['sam', 'other-business', 1],
])(
  "after signing in as %s in %s, %i of Sam's photos stay unsent",
  async (userId, businessId, count) => {
    refuseNextUpload(401, 'UNAUTHORIZED');
    await addPhotos(1);

    await signIn(userId, businessId);

    expect(useUploadQueueStore.getState().uploads).toHaveLength(count);
  },
);

describe('waitForUploads', () => {
  it('resolves for a photo that is not queued', async () => {
    await expect(waitForUploads(['uploaded'])).resolves.toBeUndefined();
  });

  it('retries a failed upload', async () => {
    failNextUpload();

    await waitForUploads(await addPhotos(2));

    expect(listQueuedUploads()).toEqual([]);
  });

  it('rejects when the retry fails', async () => {
    failNextUpload();
    failNextUpload();

    await expect(waitForUploads(await addPhotos(1))).rejects.toMatchObject({
      code: 'NETWORK_ERROR',
    });
  });
});

it('removes the photos and files of a deleted user only', async () => {
  files.uploadFile.mockRejectedValue(new Error('Network request failed'));
  const [removedId] = await addPhotos(1);
  await signIn('jo');
  const [keptId] = await addPhotos(1);

  await removeUserUploads(files, 'sam');

  expect(useUploadQueueStore.getState().uploads).toMatchObject([{ id: keptId }]);
  expect(files.deleteFile.mock.calls).toEqual([[removedId]]);
});
