import {
  createBookingFixture,
  createOwnerFixture,
  createTripFixture,
  getRelativeDate,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { LONG_NAMES } from '../support/longNameBusiness';

async function openWithTrips(app: AppDriver, tripCount: number) {
  const owner = await createOwnerFixture();
  for (let index = 1; index <= tripCount; index += 1) {
    const title = index % 4 === 0 ? LONG_NAMES.trip : `Flats ${index}`;
    await createBookingFixture(owner, await createTripFixture(owner, { title }), {
      localStart: `${getRelativeDate(index)}T08:00`,
      paymentChoice: 'cash',
      cashAmount: 100 * index ** 2,
    });
  }
  await app.openAs(owner, '/insights');
  await app.findText('Report views').waitFor();
}

defineScreen('insights', async (app) => {
  await app.openAsSeedOwner('/insights');
  await app.selectOption('90 days');
  await app.findText(/compared with the 90 days before/).waitFor();
});

defineScreen('insights-empty', (app) => openWithTrips(app, 0));

defineScreen('insights-one-trip', (app) => openWithTrips(app, 1));

defineScreen('insights-twenty-trips', async (app) => {
  await openWithTrips(app, 20);
  await app.pressButton('Show all 20 trips');
});

defineScreen('insights-export', async (app) => {
  await app.openAsSeedOwner('/insights');
  await app.pressButton('Export');
});

defineScreen('insights-end', async (app) => {
  await app.openAsSeedOwner('/insights');
  await app.selectOption('365 days');
  await app.pressButton('By revenue');
  await app.findText(/compared with the 365 days before/).scrollIntoViewIfNeeded();
});

defineScreen('insights-export-empty', async (app) => {
  await openWithTrips(app, 0);
  await app.pressButton('Export');
  await app.pressButton('Export payments');
  await app.findText(/^No payments in/).waitFor();
});

defineQueryStates('insights', 'insights*', (app) => app.openAsSeedOwner('/insights'));
