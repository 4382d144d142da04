import type { Member } from '@/services/memberService';
import type { Booking } from '@/types/models';

export type Crew = Pick<Booking, 'assignedUserId' | 'mateUserId'>;

export function findMember(members: Member[], userId: string | null): Member | undefined {
  return members.find((member) => member.userId === userId);
}

export function listGuideCandidates(members: Member[]): Member[] {
  return members.filter((member) => member.role !== 'mate');
}

/** Any member but the guide can work as the mate. Those with that role come first. */
export function listMateCandidates(members: Member[], { assignedUserId }: Crew): Member[] {
  const mates = members.filter((member) => member.role === 'mate');
  return [...mates, ...listGuideCandidates(members)].filter(
    ({ userId }) => userId !== assignedUserId,
  );
}

/** Clears the mate when they become the guide. */
export function replaceGuide({ mateUserId }: Crew, assignedUserId: string): Crew {
  return { assignedUserId, mateUserId: mateUserId === assignedUserId ? null : mateUserId };
}

/** False when the guide has left the team, or now has the role mate. */
export function hasValidGuide(members: Member[], { assignedUserId }: Crew): boolean {
  return findMember(listGuideCandidates(members), assignedUserId) !== undefined;
}

/** False when the mate has left the team. */
export function hasValidMate(members: Member[], { mateUserId }: Crew): boolean {
  return !mateUserId || findMember(members, mateUserId) !== undefined;
}

export function isValidCrew(members: Member[], crew: Crew): boolean {
  return hasValidGuide(members, crew) && hasValidMate(members, crew);
}
