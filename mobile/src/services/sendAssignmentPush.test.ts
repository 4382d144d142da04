import { buildBooking } from '@test/fixtures';
import { startSession } from '@/stores/sessionStore';
import { createFakePush } from '../../dev/fakePush';
import { sendAssignmentPush } from './sendAssignmentPush';

beforeEach(() => startSession('token', 'sam'));

it('notifies the mate of a new booking, and not the signed-in guide', () => {
  const push = createFakePush();

  sendAssignmentPush(push, buildBooking({ mateUserId: 'jo' }));

  expect(push.sends).toEqual([
    {
      userId: 'jo',
      payload: {
        title: 'You’re the mate on Half-Day Inshore',
        body: 'Wed, Jun\u00A010,\u00A02099 · 8:00\u00A0AM · Dana Whitfield',
      },
    },
  ]);
});

it('notifies only the assignee who changed', () => {
  const push = createFakePush();
  const previous = buildBooking({ mateUserId: 'jo' });

  sendAssignmentPush(push, { ...previous, assignedUserId: 'alex' }, previous);

  expect(push.sends).toMatchObject([{ userId: 'alex' }]);
});
