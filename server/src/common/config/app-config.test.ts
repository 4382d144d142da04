import { expect, it } from 'vitest';
import { loadConfig } from './app-config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/skiffbook',
  PUBLIC_URL: 'https://skiffbook.example.com',
  MEDIA_DIRECTORY: '/var/lib/skiffbook/media',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'bookings@example.com',
  INBOUND_MAIL_DOMAIN: 'reply.example.com',
};

it('names every missing setting in one error', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL must be set[^]*SMTP_URL must be set/);
});

it.each([
  ['PORT', 'http'],
  ['PORT', '80.5'],
  ['MAIL_FROM', 'Skiffbook <bookings@example.com>'],
  ['PUBLIC_URL', 'https://example.com/skiffbook'],
  ['TRUSTED_PROXY_COUNT', '-1'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

it('uses the default of a blank variable', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

it('removes a carriage return after a value', () => {
  expect(loadConfig({ ...ENVIRONMENT, MEDIA_DIRECTORY: '/media\r' }).mediaDirectory).toBe('/media');
});
