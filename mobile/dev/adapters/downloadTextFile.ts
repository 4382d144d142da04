import type { TextFile } from '@/adapters/TextFile';

/** Stands in for the share sheet with a download. */
export function downloadTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
