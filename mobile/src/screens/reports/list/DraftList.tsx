import type { ReactElement } from 'react';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useReports } from '@/services/reportService';
import { useReportDrafts } from '@/stores/reportDraftStore';
import { getDatePart } from '@/utils/localTime';
import { DraftCard } from './DraftCard';
import { listNewerDrafts } from './draftPreviews';
import { ReportList, type ReportViewProps } from './ReportList';

/** The server's drafts, with the device's newer versions in their place and its new ones first. */
export function DraftList({ search, onWrite }: ReportViewProps): ReactElement {
  const today = getDatePart(useLocalNow());
  const draftsQuery = useReports('draft', search);
  const newerDrafts = listNewerDrafts(useReportDrafts(), draftsQuery.dataUpdatedAt, search);
  const unlistedCards = newerDrafts
    .filter(({ id }) => !draftsQuery.data?.some((report) => report.id === id))
    .map((draft) => <DraftCard key={draft.id} draft={draft} today={today} />);

  return (
    <ReportList
      search={search}
      onWrite={onWrite}
      query={draftsQuery}
      subject={unlistedCards.length > 0 ? 'your other drafts' : 'your drafts'}
      header={unlistedCards.length > 0 && unlistedCards}
      emptyState={{
        scene: 'river',
        title: 'No drafts',
        message:
          'A report saves itself as you write, even without a signal, and waits here until you publish it.',
      }}
      renderItem={(report) => (
        <DraftCard draft={newerDrafts.find(({ id }) => id === report.id) ?? report} today={today} />
      )}
    />
  );
}
