import type { ReportDraft } from '@/stores/reportDraftStore';
import type { ReportSummary } from '@/types/reports';
import { normalizeSearchText } from '@/utils/formatText';
import { extractBodyText } from '../reportText';

export interface DraftPreview extends Pick<
  ReportSummary,
  'id' | 'title' | 'date' | 'excerpt' | 'photoIds'
> {
  isOnlyOnDevice?: boolean;
}

function matchesSearch({ values }: ReportDraft, search: string): boolean {
  const { title, conditions, species, bodyHtml } = values;
  const text = normalizeSearchText(
    [title, conditions, ...species, extractBodyText(bodyHtml)].join(' '),
  );
  return normalizeSearchText(search)
    .split(' ')
    .every((word) => text.includes(word));
}

/** Previews the device's drafts that a list loaded at `listLoadedAtMs` cannot know. */
export function listNewerDrafts(
  drafts: ReportDraft[],
  listLoadedAtMs: number,
  search: string,
): DraftPreview[] {
  return drafts
    .filter(({ state }) => state !== 'revision')
    .filter(({ state, savedAtMs }) => state !== 'synced' || savedAtMs > listLoadedAtMs)
    .filter((draft) => matchesSearch(draft, search))
    .map(({ id, state, values: { title, date, photoIds, bodyHtml } }) => ({
      id,
      title: title.trim(),
      date,
      photoIds,
      excerpt: extractBodyText(bodyHtml),
      isOnlyOnDevice: state !== 'synced',
    }));
}
