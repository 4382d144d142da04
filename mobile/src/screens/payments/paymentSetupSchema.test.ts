import { paymentSetupSchema } from './paymentSetupSchema';

function findUrlError(text: string) {
  return paymentSetupSchema.shape.paymentUrl.safeParse(text).error?.issues[0]?.message;
}

it.each(['', 'venmo.com/u/sam', ' HTTPS://Cash.app/$sam ', 'paypal.me/sam?locale=en'])(
  'accepts the payment address "%s"',
  (text) => {
    expect(findUrlError(text)).toBeUndefined();
  },
);

it.each(['@sam', 'sam@example.com', 'javascript:alert(1)', 'venmo.com/sam rivera'])(
  'asks for a web address instead of "%s"',
  (text) => {
    expect(findUrlError(text)).toBe('Enter a web address like venmo.com/u/your-name.');
  },
);

it('names https as the cause for an http address', () => {
  expect(findUrlError('http://venmo.com/u/sam')).toBe(
    'Use the secure address, which starts with https://.',
  );
});
