import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** expo-sharing takes local files only, so the photo is downloaded first. */
export async function sharePhoto(url: string): Promise<void> {
  const destination = new File(Paths.cache, 'Skiffbook photo.jpg');
  const { uri } = await File.downloadFileAsync(url, destination, { idempotent: true });
  await shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
