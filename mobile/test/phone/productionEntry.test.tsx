import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteItemAsync, setItemAsync } from 'expo-secure-store';
import type { ComponentType } from 'react';
import { Image, Linking } from 'react-native';
import { queryClient } from '@/services/queryClient';
import { listRegisteredRoutes } from './listRegisteredRoutes';
import { sendOverHttp } from './sendOverHttp';
import '../../index';

jest.mock('../../global.css', () => ({}));
// Its requests would outlive each test. The offline flows cover it.
jest.mock('@/hooks/useOfflinePrefetch', () => ({ useOfflinePrefetch: () => undefined }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: (component: ComponentType) =>
    Object.assign(globalThis, { RootComponent: component }),
}));

declare const RootComponent: ComponentType;

type Name = string | RegExp;
/** The route and its view, the deep link to start at, the controls to press, and what must then be on screen. */
type Visit = [screen: string, path: string, presses: Name[], expectedName: Name];

const SERVER_URL = `http://127.0.0.1:${process.env.E2E_PORT ?? 3100}`;

const SIGNED_OUT_VISITS: Visit[] = [
  ['SignIn', '', [], 'Welcome back'],
  ['SignUp', '', ['Create an account'], 'Your name'],
  ['ForgotPassword', '', ['Forgot password?'], 'Send code'],
];

const OWNER_VISITS: Visit[] = [
  ['Home', '', [], 'Needs your answer'],
  ['QuickBook', '', ['Quick Book'], 'Book trip'],
  ['BookingDetail', '', ['Dana Whitfield'], '$125 of $500 paid'],
  ['EditBooking', '', ['Lee Park', 'Reschedule'], 'Move booking'],
  ['Calendar, week', 'calendar?view=week', [], /^Book .* at 6:00 AM/],
  ['Calendar, list', 'calendar?view=list', [], 'Chris Albright'],
  ['BlockEditor', 'calendar', ['Block time'], 'Save block'],
  ['Availability', 'availability', [], /^Guests see \d+ open times/],
  ['AvailabilityPreview', 'availability/preview', [], '1:00 PM'],
  ['DateOverrideEditor', 'availability', ['Add special dates'], 'Special hours'],
  ['CalendarConnections', 'calendar-connections', [], 'Tournaments'],
  ['FeedEditor', 'calendar-connections', ['Add a calendar link'], 'Add calendar'],
  ['Inbox', 'inbox', [], 'Dana Whitfield'],
  ['Thread', 'inbox', ['Lee Park'], 'Half-Day Inshore'],
  ['NewMessage', 'inbox/new', [], /trips? · /],
  ['Guests', 'guests', [], /trips? · /],
  ['GuestDetail', 'guests', [/trips? · /], 'Book again'],
  ['GuestEditor', 'guests', [/trips? · /, 'Edit guest'], 'Save guest'],
  ['Trips', 'trips', [], 'Sunset Snook'],
  ['TripEditor', 'trips', ['Sunset Snook'], 'Save trip'],
  ['Reports', 'reports', [], /^Tailing reds/],
  ['ReportDetail', 'reports', [/^Tailing reds/], 'What worked'],
  ['FeedReport', 'reports?view=feed', [/^Tailing reds/], 'What worked'],
  ['ReportEditor', 'reports?view=drafts', [/^Trout on topwater/], 'Bold'],
  ['Photos, map', 'photos', ['Map'], /photos? at/],
  ['PhotoEditor', 'photos', [/^Photo from/, 'Edit'], 'Save photo'],
  ['AddPhotos', 'photos', ['Add photos', 'Drop a pin'], 'Use this spot'],
  ['WebsiteEditor, gallery', 'website', ['Gallery'], /^Gallery photo/],
  ['WebsiteEditor, preview', 'website', ['Preview'], /website/],
  ['Reviews', 'reviews', [], 'Reply'],
  ['ReviewReply', 'reviews', ['Reply'], 'Post reply'],
  ['Insights', 'insights', [], 'Report views'],
  ['More', 'more', [], 'Pine Island Charters'],
  ['PaymentsSetup', 'more', ['Payments setup'], 'Card payment'],
  ['Team', 'team', [], 'Alex Moreno'],
  ['NewInvite', 'team', ['Invite'], 'Send invite'],
  ['Settings', 'settings', [], 'Business details'],
  ['ProfileEditor', 'settings', ['Name'], /^Save/],
  ['ChangeEmail', 'settings', ['Email'], 'New email'],
  ['ChangePassword', 'settings', ['Password'], 'New password'],
  ['BusinessDetails', 'settings', ['Business details'], 'Save details'],
  ['PublicContact', 'settings', ['Public contact'], /^Save/],
  ['TransferOwnership', 'settings', ['Transfer ownership'], 'New owner'],
];

const INVITEE_VISITS: Visit[] = [
  ['Onboarding', '', [], 'Accept'],
  ['CreateBusiness', '', ['Create a business'], 'Business name'],
];

const NEW_USER_VISITS: Visit[] = [
  ['Onboarding', '', [], 'Business name'],
  ['VerifyEmail', '', ['Settings', 'Verify your email'], /new code/],
];

async function storeSession(route: 'login' | 'signup', email: string) {
  const response = await sendOverHttp(`${SERVER_URL}/api/v1/auth/${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: 'tight-lines' }),
  });
  const { token, user } = await response.json();
  await setItemAsync(
    'skiffbook.session',
    JSON.stringify({ token, userId: user.id, businessId: null }),
  );
}

function getRouteName(screenLabel: string) {
  return screenLabel.split(',')[0];
}

/** Returns the name of the route that renders `element`. */
function findRouteName(element: typeof screen.root): string {
  return element.props.route?.name ?? findRouteName(element.parent!);
}

function findElement(name: Name) {
  return waitFor(() => screen.queryAllByText(name).at(-1) ?? screen.getAllByLabelText(name)[0]);
}

async function openScreen(path: string, presses: Name[]) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`skiffbook://${path}`);
  render(<RootComponent />);
  for (const name of presses) fireEvent.press(await findElement(name));
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
  globalThis.fetch = sendOverHttp;
  // The presets' image loader lacks this method, which the photo viewer calls.
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();
  await waitFor(() => sendOverHttp(`${SERVER_URL}/api/v1/health`), {
    timeout: 110_000,
    interval: 500,
  });
});

afterEach(async () => {
  queryClient.clear();
  await Promise.all([AsyncStorage.clear(), deleteItemAsync('skiffbook.session')]);
});

describe.each([
  ['without a session', SIGNED_OUT_VISITS, async () => {}],
  ['as the owner', OWNER_VISITS, () => storeSession('login', 'sam@skiffbook.test')],
  ['as an invited user', INVITEE_VISITS, () => storeSession('login', 'casey@skiffbook.test')],
  [
    'as a new user',
    NEW_USER_VISITS,
    () => storeSession('signup', `${crypto.randomUUID()}@example.com`),
  ],
])('%s', (_user, visits, signIn) => {
  it.each(visits)('opens %s', async (screenLabel, path, presses, expectedName) => {
    await signIn();

    await openScreen(path, presses);

    expect(findRouteName(await findElement(expectedName))).toBe(getRouteName(screenLabel));
  });
});

it('opens ResetPassword after a code is requested', async () => {
  await openScreen('', ['Forgot password?']);

  fireEvent.changeText(await screen.findByLabelText('Email'), 'someone@example.com');
  fireEvent.press(await findElement('Send code'));

  expect(findRouteName(await findElement('New password'))).toBe('ResetPassword');
});

it('has a visit for every registered route', () => {
  const visits = [...SIGNED_OUT_VISITS, ...OWNER_VISITS, ...INVITEE_VISITS, ...NEW_USER_VISITS];
  const visitedNames = ['ResetPassword', ...visits.map(([label]) => getRouteName(label))];

  expect(new Set(visitedNames)).toEqual(new Set(listRegisteredRoutes()));
});
