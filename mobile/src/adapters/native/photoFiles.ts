import { File, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles } from '../MediaAdapters';

/**
 * The system may clear the cache directory, so files go in the documents directory. Its path is
 * never stored, because it changes when iOS updates the app.
 */
function getFile(photoId: string): File {
  return new File(Paths.document, `upload-${photoId}.jpg`);
}

export const photoFiles: PhotoFiles = {
  saveFile: (photoId, sourceUri) => new File(sourceUri).move(getFile(photoId)),

  getFileUri: (photoId) => Promise.resolve(getFile(photoId).uri),

  uploadFile: async (photoId, { url, headers, fields, signal, onProgress }) => {
    const { body, status } = await getFile(photoId).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(body, { status });
  },

  deleteFile: (photoId) => {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
};
