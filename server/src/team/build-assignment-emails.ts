import { formatCount } from '../common/format/format-count.js';
import { formatDate, formatFullDate, formatTime } from '../common/format/format-time.js';
import type { EmailContent } from '../mail/layout/email-content.js';
import type { AssignmentRow } from './assignments.repository.js';

function buildFootnote(businessName: string): string {
  return `You get this email because you’re on the ${businessName} team.`;
}

export function buildAssignedEmail(
  assignment: AssignmentRow,
  role: 'guide' | 'mate',
  partySize: number,
): EmailContent {
  const { businessName, tripTitle, localStart, localEnd } = assignment;
  return {
    senderName: businessName,
    subject: `You’re assigned: ${tripTitle}, ${formatDate(localStart)}`,
    heading: `You’re the ${role} on this trip`,
    paragraphs: ['It’s on your calendar in Skiffbook, with the guest’s details and any notes.'],
    details: [
      { label: 'Trip', value: tripTitle },
      { label: 'Date', value: formatFullDate(localStart) },
      { label: 'Time', value: `${formatTime(localStart)} – ${formatTime(localEnd)}` },
      { label: 'Party', value: `${assignment.guestName}, ${formatCount(partySize, 'guest')}` },
      { label: 'Meeting point', value: assignment.meetingPoint },
    ],
    footnote: buildFootnote(businessName),
  };
}

export function buildUnassignedEmail({
  businessName,
  tripTitle,
  localStart,
}: AssignmentRow): EmailContent {
  return {
    senderName: businessName,
    subject: `You’re no longer assigned: ${tripTitle}, ${formatDate(localStart)}`,
    heading: 'You’re off this trip',
    paragraphs: [
      `You’re no longer assigned to ${tripTitle} on ${formatFullDate(localStart)} at ${formatTime(localStart)}.`,
    ],
    footnote: buildFootnote(businessName),
  };
}
