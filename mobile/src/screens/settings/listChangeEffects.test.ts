import { listChangeEffects } from './listChangeEffects';

const CURRENT = { slug: 'pine-island', timeZone: 'Asia/Tokyo', currency: 'USD' };

it('lists no effect for unchanged settings', () => {
  expect(listChangeEffects(CURRENT, { ...CURRENT })).toEqual([]);
});

it.each([
  [{ slug: 'matlacha' }, 'will end in “matlacha”'],
  [{ timeZone: 'Asia/Kolkata' }, 'a trip at 7:00\u00A0AM today shows as 3:30\u00A0AM'],
  [{ currency: 'JPY' }, '400 USD becomes 400 JPY'],
])('explains the change %o', (changes, expectedText) => {
  const [effect] = listChangeEffects(CURRENT, { ...CURRENT, ...changes });

  expect(effect?.message).toContain(expectedText);
});
