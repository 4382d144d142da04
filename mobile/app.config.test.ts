import { execSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: __dirname, encoding: 'utf8' }),
)._internal.modResults;

it('asks iOS only for the permissions in use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

// The build merges CAMERA and the network-state permissions from the libraries' own manifests.
it('asks Android only for the permissions in use', () => {
  const elements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const names = elements
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(names.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_MEDIA_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it("sets the accent color of Android's theme", () => {
  expect(android.styles.resources.style[0].item).toContainEqual({
    $: { name: 'colorAccent' },
    _: '@color/colorAccent',
  });
});
