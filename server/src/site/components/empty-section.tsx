import type { VNode } from 'preact';
import type { Guide } from '../guides/guide.js';
import { EmptyState, type EmptyStateProps } from './empty-state.js';

/** The empty state of a website's page, which leads on to the guide's trips. */
export function EmptySection({ guide, ...state }: EmptyStateProps & { guide: Guide }): VNode {
  return (
    <EmptyState {...state}>
      <a class="button" href={`${guide.path}#trips`}>
        See our trips
      </a>
    </EmptyState>
  );
}
