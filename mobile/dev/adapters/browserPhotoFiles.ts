import type { FileUploadRequest, PhotoFiles } from '@/adapters/MediaAdapters';

const CACHE_NAME = 'uploads';

async function readFile(photoId: string): Promise<Blob> {
  const response = await caches.match(`/${photoId}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`No stored file for photo ${photoId}`);
  return response.blob();
}

function postFile(file: Blob, upload: FileUploadRequest): Promise<Response> {
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
  form.append('file', file, 'photo.jpg');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    for (const [name, value] of Object.entries(upload.headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }): void => upload.onProgress(loaded / total);
    request.onloadend = (): void => {
      if (request.status === 0) reject(new Error('The upload received no response'));
      else resolve(new Response(request.responseText, { status: request.status }));
    };
    upload.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Stands in for the documents directory with the Cache API, which outlives a reload. */
export const browserPhotoFiles: PhotoFiles = {
  saveFile: async (photoId, sourceUri) =>
    (await caches.open(CACHE_NAME)).put(`/${photoId}`, await fetch(sourceUri)),
  getFileUri: async (photoId) => URL.createObjectURL(await readFile(photoId)),
  uploadFile: async (photoId, request) => postFile(await readFile(photoId), request),
  deleteFile: (photoId) =>
    void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${photoId}`)),
};
