import type { PushGateway } from '@/adapters/PushGateway';
import { callApi } from './apiClient';

/** Stores the device's push token. A refusal or a failed registration is stored as null. */
export async function registerPushToken(gateway: PushGateway): Promise<void> {
  const pushToken = await gateway.register().catch(() => null);
  await callApi((api) => api.PUT('/api/v1/account/push-token', { body: { pushToken } }));
}
