import type { ReactElement } from 'react';

export type WebsiteRoutes = Record<never, never>;

export const WEBSITE_LINKS = {};

export function renderWebsiteScreens(): ReactElement {
  return <></>;
}
