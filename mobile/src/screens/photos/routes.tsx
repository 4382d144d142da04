import type { ReactElement } from 'react';

export type PhotoRoutes = Record<never, never>;

export const PHOTO_LINKS = {};

export function renderPhotoScreens(): ReactElement {
  return <></>;
}
