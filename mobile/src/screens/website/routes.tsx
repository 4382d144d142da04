import type { ReactElement } from 'react';

export type WebsiteRoutes = { WebsiteEditor: undefined };

export const WEBSITE_LINKS = {};

export function renderWebsiteScreens(): ReactElement {
  return <></>;
}
