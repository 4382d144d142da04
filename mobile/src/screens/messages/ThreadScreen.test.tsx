import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import type { StubRoutes } from '@test/stubApi';
import { Linking } from 'react-native';

const GUEST = {
  id: 'dana',
  name: 'Dana Whitfield',
  phone: '(239) 555-0142',
  email: 'd@example.com',
};

async function renderThread(overrides: object, routes: StubRoutes = {}) {
  const thread = { guest: GUEST, nextBooking: null, items: [], nextCursor: null, ...overrides };
  await renderApp({
    path: 'inbox/dana',
    routes: { 'GET /conversations/dana/messages': thread, ...routes },
  });
  // gifted-chat renders its content after the first layout.
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
}

it('opens a text message for a guest without email, and does not list it as sent', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderThread({ guest: { ...GUEST, email: null } });

  fireEvent.changeText(screen.getByLabelText('Text Dana'), 'Bait & ice?');
  fireEvent.press(screen.getByRole('button', { name: 'Open text message' }));

  await waitFor(() => expect(screen.getByLabelText('Text Dana')).toHaveDisplayValue(''));
  expect(openUrl).toHaveBeenCalledWith('sms:2395550142?&body=Bait%20%26%20ice%3F');
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

it('refuses a body above 5,000 characters', async () => {
  await renderThread({});

  fireEvent.changeText(screen.getByLabelText('Message Dana by email'), 'x'.repeat(5002));

  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('retries a failed message', async () => {
  const message = {
    id: 'message',
    direction: 'out',
    body: 'Meet at the ramp.',
    sentAt: '2099-06-10T20:10:00.000Z',
    deliveryStatus: 'failed',
    attachmentNames: [],
  };
  const markSent = () => Response.json(Object.assign(message, { deliveryStatus: 'sent' }));
  await renderThread({ items: [message] }, { 'POST /messages/message/retry': markSent });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('4:10 PM · Sent')).toBeOnTheScreen();
});
