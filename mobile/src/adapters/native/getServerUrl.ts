import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 3000;

/** Returns EXPO_PUBLIC_SERVER_URL, else the server on the machine that serves the bundle. */
export function getServerUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof configuredUrl === 'string' && configuredUrl !== '')
    return configuredUrl.replace(/\/+$/, '');

  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_SERVER_URL must be set for a release build');
  return `http://${bundlerHost}:${DEFAULT_SERVER_PORT}`;
}
