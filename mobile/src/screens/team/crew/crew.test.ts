import type { Member } from '@/services/memberService';
import { isValidCrew, listMateCandidates, replaceGuide } from './crew';

const MEMBERS = [
  { userId: 'sam', role: 'owner' },
  { userId: 'alex', role: 'guide' },
  { userId: 'jo', role: 'mate' },
] as Member[];

it('lists mates before guides as mate candidates, without the assigned guide', () => {
  const candidates = listMateCandidates(MEMBERS, { assignedUserId: 'sam', mateUserId: null });

  expect(candidates).toMatchObject([{ userId: 'jo' }, { userId: 'alex' }]);
});

it('clears mateUserId when the mate becomes the guide', () => {
  const crew = replaceGuide({ assignedUserId: 'sam', mateUserId: 'alex' }, 'alex');

  expect(crew).toEqual({ assignedUserId: 'alex', mateUserId: null });
});

it.each([
  ['sam', null, true],
  ['alex', 'sam', true],
  ['jo', null, false],
  ['revoked', null, false],
  ['sam', 'revoked', false],
])('validates guide %s with mate %s as %s', (assignedUserId, mateUserId, expectedResult) => {
  expect(isValidCrew(MEMBERS, { assignedUserId, mateUserId })).toBe(expectedResult);
});
