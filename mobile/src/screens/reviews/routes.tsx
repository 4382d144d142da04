import type { ReactElement } from 'react';

export type ReviewRoutes = Record<never, never>;

export const REVIEW_LINKS = {};

export function renderReviewScreens(): ReactElement {
  return <></>;
}
