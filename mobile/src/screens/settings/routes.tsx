import type { ReactElement } from 'react';

export type SettingsRoutes = { Settings: undefined };

export const SETTINGS_LINKS = {};

export function renderSettingsScreens(): ReactElement {
  return <></>;
}
