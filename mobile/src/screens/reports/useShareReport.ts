import { useAdapters } from '@/adapters/Adapters';
import { useBusiness } from '@/hooks/useAccount';
import { useRecordShare } from '@/services/reportService';
import type { Report } from '@/types/reports';
import { showToast } from '@/utils/feedback';

type SharedReport = Pick<Report, 'id' | 'businessId' | 'title' | 'url'>;

/** Returns a function that opens the share sheet, and counts a share of the business's report. */
export function useShareReport(): (report: SharedReport) => Promise<void> {
  const { shareLink } = useAdapters();
  const business = useBusiness();
  const recordShare = useRecordShare();
  return async ({ id, businessId, title, url }) => {
    if (!url) return;
    try {
      const isShared = await shareLink(title, url);
      if (isShared && businessId === business.id) recordShare.mutate(id);
    } catch {
      showToast('error', 'Couldn’t open sharing. Try again from the report.');
    }
  };
}
