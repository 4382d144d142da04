import type { PushGateway } from '@/adapters/PushGateway';
import { useSessionStore } from '@/stores/sessionStore';
import type { Booking } from '@/types/models';
import { joinDetails } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';

const ASSIGNEE_FIELDS = [
  { name: 'assignedUserId', role: 'guide' },
  { name: 'mateUserId', role: 'mate' },
] as const;

/** Notifies the new assignees of a saved booking, except the signed-in user. */
export function sendAssignmentPush(push: PushGateway, booking: Booking, previous?: Booking): void {
  const signedInUserId = useSessionStore.getState().userId;
  for (const { name, role } of ASSIGNEE_FIELDS) {
    const userId = booking[name];
    if (!userId || userId === previous?.[name] || userId === signedInUserId) continue;
    const payload = {
      title: `You’re the ${role} on ${booking.tripTitle}`,
      body: joinDetails(formatDateTime(booking.localStart), booking.guestName),
    };
    // A failure is ignored, because the server also emails the assignee.
    push.send(userId, payload).catch(() => undefined);
  }
}
