import { Share } from 'react-native';
import { shareLink } from './shareLink';

const URL = 'https://example.com/reports/1';

it('puts the link in the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareLink('Tailing reds', URL);

  expect(share).toHaveBeenCalledWith(
    { title: 'Tailing reds', message: `Tailing reds\n${URL}` },
    { subject: 'Tailing reds' },
  );
});

it.each([
  ['sharedAction', true],
  ['dismissedAction', false],
] as const)('for %s, resolves with %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await shareLink('Tailing reds', URL)).toBe(expectedResult);
});
