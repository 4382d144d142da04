import { ACCOUNT } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { respondWithError } from '@test/stubApi';
import { screen, userEvent } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

async function signIn() {
  await userEvent.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'password');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('keeps the token in secure storage after sign-in', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/login': { token: 'new-token', user: ACCOUNT.user } },
  });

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

it.each(['availability', 'insights', 'payments', 'quick-book', 'team', 'website'])(
  'opens Home when a mate follows a link to %s',
  async (path) => {
    const memberships = [{ ...ACCOUNT.memberships[0], role: 'mate', permissions: [] }];

    await renderApp({ path, routes: { 'GET /account': { ...ACCOUNT, memberships } } });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  },
);
