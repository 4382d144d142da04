import { expect, it } from 'vitest';
import { loadConfig } from './app-config.js';

it('names every missing setting in one error', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL must be set[^]*SMTP_URL must be set/);
});

it('rejects a PORT that is not a number', () => {
  expect(() => loadConfig({ PORT: 'http' })).toThrow('PORT must be a number from 0 to 65535');
});
