import { stubApi } from '@test/stubApi';
import { nullPushGateway } from '@/adapters/native/nullPushGateway';
import { setServerUrl } from './apiClient';
import { registerPushToken } from './pushService';

it.each([
  ['returns a token', () => Promise.resolve('device'), 'device'],
  ['has no token', nullPushGateway.register, null],
  ['rejects', () => Promise.reject(new Error('Permission denied')), null],
])('stores the result of a gateway that %s', async (_description, register, pushToken) => {
  let body: unknown;
  setServerUrl('http://localhost');
  stubApi({
    'PUT /account/push-token': async (request: Request) => {
      body = await request.json();
      return new Response(null, { status: 204 });
    },
  });

  await registerPushToken({ ...nullPushGateway, register });

  expect(body).toEqual({ pushToken });
});
