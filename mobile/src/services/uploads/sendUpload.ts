import type { PhotoFiles } from '@/adapters/MediaAdapters';
import { type QueuedUpload, setUploadStatus } from '@/stores/uploadQueueStore';
import { callApi } from '../apiClient';
import { hasErrorCode } from '../ApiError';
import type { Photo } from '../photoService';

const UPLOAD_TIMEOUT_MS = 120_000;

function postPhoto(files: PhotoFiles, { id, fields }: QueuedUpload): Promise<Photo> {
  const presentFields = Object.entries({ id, ...fields }).filter(([, value]) => value != null);

  // `fetch` reports no upload progress, so the file adapter builds and sends the multipart body.
  function fetchWithProgress({ url, headers, signal }: Request): Promise<Response> {
    headers.delete('Content-Type');
    return files.uploadFile(id, {
      url,
      headers: Object.fromEntries(headers),
      fields: Object.fromEntries(presentFields.map(([name, value]) => [name, String(value)])),
      signal,
      onProgress: (progress) => setUploadStatus(id, { progress }),
    });
  }

  return callApi(
    (api) => api.POST('/api/v1/photos', { body: { file: id }, fetch: fetchWithProgress }),
    UPLOAD_TIMEOUT_MS,
  );
}

export async function sendUpload(files: PhotoFiles, upload: QueuedUpload): Promise<Photo> {
  try {
    return await postPhoto(files, upload);
  } catch (error) {
    const isTripDeleted = hasErrorCode(error, 'NOT_FOUND') && upload.fields.tripId;
    if (!isTripDeleted) throw error;
    return postPhoto(files, { ...upload, fields: { ...upload.fields, tripId: null } });
  }
}
