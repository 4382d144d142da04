import type { EmailContent } from '../mail/layout/email-content.js';
import type { InviteDto } from './dto/invite.dto.js';
import { INVITE_LIFETIME_DAYS } from './invites.repository.js';

export function buildInviteEmail({
  businessName,
  ownerName,
  role,
  email,
}: Pick<InviteDto, 'businessName' | 'ownerName' | 'role' | 'email'>): EmailContent {
  return {
    senderName: businessName,
    subject: `You’re invited to join ${businessName}`,
    heading: `Join ${businessName}`,
    paragraphs: [
      `${ownerName} invited you to join the team as a ${role}. The team uses Skiffbook for its trips, guests and messages.`,
      `Open the Skiffbook app and sign in, or create an account, with ${email}. Then tap Accept on Home.`,
    ],
    footnote: `This invite expires in ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}
