import { ACCOUNT } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { respondWithError } from '@test/stubApi';
import { act, screen, userEvent } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Linking, StatusBar, useColorScheme } from 'react-native';
import { endSession } from '@/stores/sessionStore';

const LOGIN_ROUTES = { 'POST /auth/login': { token: 'new-token', user: ACCOUNT.user } };

function receiveLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url: `skiffbook://${path}` }));
}

async function signIn() {
  await userEvent.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'password');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('keeps the token in secure storage after sign-in', async () => {
  await renderApp({ isSignedIn: false, routes: LOGIN_ROUTES });

  await signIn();
  await screen.findByRole('tab', { name: 'Home' });

  expect(await getItemAsync('skiffbook.session')).toContain('new-token');
});

it('explains a refused sign-in', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/login': respondWithError(401, 'INVALID_CREDENTIALS') },
  });

  await signIn();

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
});

it('returns to Sign in on a 401', async () => {
  await renderApp({ routes: { 'GET /home': respondWithError(401, 'UNAUTHORIZED') } });

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

it.each([
  ['light', 'gradient', 'more', 'light-content'],
  ['light', 'plain', 'inbox', 'dark-content'],
  ['dark', 'gradient', 'more', 'light-content'],
  ['dark', 'plain', 'inbox', 'light-content'],
] as const)(
  'sets the status bar in the %s theme on a %s header',
  async (colorScheme, _header, path, expectedStyle) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);

    await renderApp({ path });
    await screen.findByRole('tab', { name: 'Home' });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
  },
);

describe('deep links', () => {
  it.each(['availability', 'insights', 'payments', 'quick-book', 'team', 'website'])(
    'opens Home when a mate follows a link to %s',
    async (path) => {
      const memberships = [{ ...ACCOUNT.memberships[0], role: 'mate', permissions: [] }];

      await renderApp({ path, routes: { 'GET /account': { ...ACCOUNT, memberships } } });

      expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    },
  );

  it('opens the launch link after sign-in', async () => {
    await renderApp({ path: 'trips', isSignedIn: false, routes: LOGIN_ROUTES });

    await signIn();

    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  });

  it('opens a link that arrived at Sign in after sign-in', async () => {
    await renderApp({ isSignedIn: false, routes: LOGIN_ROUTES });
    await screen.findByText('Welcome back');
    receiveLink('trips');

    await signIn();

    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  });

  it('does not open the launch link again after a later sign-in', async () => {
    await renderApp({ path: 'trips', routes: LOGIN_ROUTES });
    await screen.findByRole('heading', { name: 'Trips' });
    act(endSession);

    await signIn();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens a link that arrives while signed in', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Home' });

    receiveLink('trips');

    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  });

  it.each(['bookings', 'guests', 'inbox', 'reports', 'feed'])(
    'offers no Retry for an unknown id in %s',
    async (path) => {
      await renderApp({ path: `${path}/unknown` });

      await screen.findByText('This was removed, or you no longer have access to it.');

      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    },
  );

  it.each([
    ['calendar?date=2027-02-30', 'Block time'],
    ['quick-book?localStart=tomorrow', 'Book trip'],
  ])('ignores the malformed date in %s', async (path, expectedButton) => {
    await renderApp({ path });

    expect(await screen.findByRole('button', { name: expectedButton })).toBeVisible();
  });
});
