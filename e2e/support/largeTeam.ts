import { type Account, callApi, createBookingFixture, createBusinessFixture } from './api';
import { createMemberFixture } from './team';

const GUIDE_NAMES = [
  'Alex Moreno',
  'Bea Thibodeaux',
  'Cal Reyes',
  'Dee Okafor',
  'Eli Strand',
  'Fran Kowalski',
  'Gus Lindgren',
  'Hana Mori',
  'Bartholomew Vanderhoeven-Castellanos III',
];
const GUEST_NAMES = ['Lee Park', 'Kim Sato', 'Tom Becker', 'Priya Nair', 'Joel Brandt'];

async function createGuideFixture(owner: Account, displayName: string) {
  const guide = await createMemberFixture(owner, 'guide');
  await callApi(guide, 'PATCH', '/account', { displayName });
  return guide;
}

/** An owner and up to nine guides, without bookings. */
export async function createTeamFixture(guideCount: number) {
  const { owner, trip } = await createBusinessFixture();
  const guides = await Promise.all(
    GUIDE_NAMES.slice(0, guideCount).map((name) => createGuideFixture(owner, name)),
  );
  return { owner, trip, guides };
}

/** Ten people, most of whom run a trip or two on each of `dates`. */
export async function createBusyTeamFixture(dates: string[]) {
  const { owner, trip, guides } = await createTeamFixture(GUIDE_NAMES.length);
  const starts = dates.flatMap((date) => [`${date}T07:00`, `${date}T13:30`]);
  const requests = starts
    .flatMap((localStart) =>
      [owner, ...guides].map(({ userId }) => ({ localStart, assignedUserId: userId })),
    )
    .filter((_, index) => index % 3 !== 2 && index % 7 !== 4);
  await Promise.all(
    requests.map((request, index) =>
      createBookingFixture(owner, trip, {
        ...request,
        guest: { name: GUEST_NAMES[index % GUEST_NAMES.length] },
        paymentChoice: index % 25 === 5 ? 'card_link' : 'none',
      }),
    ),
  );
  return owner;
}
