import { buildBooking } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import type { StubRoutes } from '@test/stubApi';
import { screen, userEvent } from '@testing-library/react-native';
import * as fieldModule from '@/components/form/Field';

const ELENA = { id: 'elena', name: 'Elena Marsh', phone: '555-0142', email: null, bookingCount: 2 };

const fieldSpy = jest.spyOn(fieldModule, 'Field');

async function openQuickBook(routes?: StubRoutes) {
  await renderApp({ path: 'quick-book?localStart=2099-06-10T13:00', routes });
  await userEvent.paste(await screen.findByLabelText('Guest'), 'Elena');
}

async function pickElena() {
  await openQuickBook({ 'GET /guests': { items: [ELENA], nextCursor: null } });
  await userEvent.press(await screen.findByText('Elena Marsh'));
}

it('marks a departure time that overlaps a booking as taken', async () => {
  await openQuickBook({
    'GET /calendar': { bookings: [buildBooking()], blocks: [], busyTimes: [], hours: [] },
  });

  expect(await screen.findByRole('radio', { name: '7:00 AM, taken' })).toBeVisible();
});

it('fills in the phone number of a picked guest', async () => {
  await pickElena();

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-0142');
});

it('clears that phone number when the name is changed', async () => {
  await pickElena();

  await userEvent.paste(screen.getByLabelText('Guest'), 'Lee Park');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
});

it('refuses more cash than the total', async () => {
  await openQuickBook();
  await userEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await userEvent.paste(screen.getByLabelText('Amount received'), '400.01');

  await userEvent.press(screen.getByRole('button', { name: 'Book trip' }));

  expect(await screen.findByText('That’s more than the $400 due.')).toBeVisible();
});

it('re-renders only the field that is typed in', async () => {
  await pickElena();
  await userEvent.type(screen.getByLabelText('Email'), 'e');
  fieldSpy.mockClear();

  await userEvent.type(screen.getByLabelText('Email'), 'l', { skipBlur: true });

  expect(fieldSpy).toHaveBeenCalledTimes(1);
});
