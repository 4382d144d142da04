import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { type Account, callApi } from './api';
import type { AppDriver } from './AppDriver';
import { SERVER_URL } from './environment';

/** 2400 by 1600 pixels, taken on 2026-06-10 at 07:15, at 26.625, -82.1875. */
export const GPS_PHOTO_PATH = join(__dirname, '../fixtures/redfish-with-gps.jpg');
export const UNTAGGED_PHOTO_PATH = join(__dirname, '../../server/assets/art/dusk.jpg');

/** Presses the button of a photo source, and answers the file dialog that stands in for it. */
export async function choosePhotoFiles(
  app: AppDriver,
  paths = [GPS_PHOTO_PATH],
  source: 'Camera' | 'Library' = 'Library',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(source);
  await (await fileChooser).setFiles(paths);
}

export async function createPhotoFixture(account: Account, fields: Record<string, string> = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', await openAsBlob(UNTAGGED_PHOTO_PATH));
  const response = await fetch(`${SERVER_URL}/api/v1/photos`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}`, 'X-Business-Id': `${account.businessId}` },
    body,
  });
  return response.json();
}

export async function listPhotos(account: Account) {
  return (await callApi(account, 'GET', '/photos')).items;
}
