import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The server's stand-ins listen on the ports after this one. */
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = SERVER_PORT + 10;

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const MAIL_INBOX_URL = `http://127.0.0.1:${SERVER_PORT + 1}`;
export const CALENDAR_SERVER_URL = `http://127.0.0.1:${SERVER_PORT + 4}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
