import type { ReactElement } from 'react';

export type PhotoRoutes = { Photos: undefined };

export const PHOTO_LINKS = {};

export function renderPhotoScreens(): ReactElement {
  return <></>;
}
