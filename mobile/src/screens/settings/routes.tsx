import type { ReactElement } from 'react';

export type SettingsRoutes = Record<never, never>;

export const SETTINGS_LINKS = {};

export function renderSettingsScreens(): ReactElement {
  return <></>;
}
