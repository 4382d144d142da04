import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { PublicContactScreen } from './PublicContactScreen';
import { SettingsScreen } from './SettingsScreen';
import { TransferOwnershipScreen } from './TransferOwnershipScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileEditor: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  BusinessDetails: undefined;
  PublicContact: undefined;
  TransferOwnership: undefined;
};

export const SETTINGS_LINKS = { Settings: 'settings' };

/** The settings that work without a business. */
export function renderAccountScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      </Stack.Group>
    </>
  );
}

/** The settings of the selected business. */
export function renderSettingsScreens(): ReactElement {
  return (
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="PublicContact" component={PublicContactScreen} />
      <Stack.Screen name="TransferOwnership" component={TransferOwnershipScreen} />
    </Stack.Group>
  );
}
