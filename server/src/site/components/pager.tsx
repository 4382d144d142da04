import type { VNode } from 'preact';

export const PAGE_SIZE = 12;

interface PagerProps {
  /** What the list holds. It is also the id of the element to which both links lead. */
  name: 'reports' | 'reviews';
  /** The path of the first page. */
  path: string;
  /** The cursor that the current page was loaded with. */
  cursor: string | undefined;
  nextCursor: string | null;
}

export function Pager({ name, path, cursor, nextCursor }: PagerProps): VNode | null {
  if (!cursor && !nextCursor) return null;
  return (
    <nav class="cluster pager" aria-label={`Pages of ${name}`}>
      {cursor && (
        <a class="button button-secondary" href={`${path}#${name}`}>
          Newest {name}
        </a>
      )}
      {nextCursor && (
        <a class="button button-secondary" rel="next" href={`${path}?cursor=${nextCursor}#${name}`}>
          Older {name}
        </a>
      )}
    </nav>
  );
}
