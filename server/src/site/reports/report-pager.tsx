import type { VNode } from 'preact';

export const REPORTS_PER_PAGE = 12;

interface ReportPagerProps {
  /** The path of the first page. */
  path: string;
  cursor: string | undefined;
  nextCursor: string | null;
}

/** Both links lead to the element with the id `reports`. */
export function ReportPager({ path, cursor, nextCursor }: ReportPagerProps): VNode | null {
  if (!cursor && !nextCursor) return null;
  return (
    <nav class="cluster report-pager" aria-label="Report pages">
      {cursor && (
        <a class="button button-secondary" href={`${path}#reports`}>
          Newest reports
        </a>
      )}
      {nextCursor && (
        <a class="button button-secondary" rel="next" href={`${path}?cursor=${nextCursor}#reports`}>
          Older reports
        </a>
      )}
    </nav>
  );
}
