import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../TextFile';

/** The share sheet takes only local files, so the content is written to the cache directory first. */
export async function shareTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
