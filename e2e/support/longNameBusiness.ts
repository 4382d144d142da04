import { callApi, createOwnerFixture, createTripFixture, generateEmail } from './api';

/** Each has 40 characters. */
export const LONG_NAMES = {
  business: 'Captain Bartholomew’s Gulf Coast Fishing',
  trip: 'Boca Grande Pass Tarpon & Shark Marathon',
  owner: 'Bartholomew Featherstonehaugh-Montgomery',
  member: 'Maximiliano Hernández de la Torre Blanco',
  guest: 'Alexandria Wolfeschlegelstein-Vanderbilt',
};

export function generateLongEmail() {
  return `alexandria.wolfeschlegelstein.${generateEmail()}`;
}

export async function createLongNameBusinessFixture(tripOverrides: object = {}) {
  const owner = await createOwnerFixture({ name: LONG_NAMES.business });
  await callApi(owner, 'PATCH', '/account', { displayName: LONG_NAMES.owner });
  return {
    owner,
    trip: await createTripFixture(owner, { title: LONG_NAMES.trip, ...tripOverrides }),
  };
}
