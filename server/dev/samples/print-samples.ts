import { buildSampleBooking } from './sample-booking.js';
import { renderSampleEmails } from './sample-emails.js';
import { renderSamplePages } from './sample-pages.js';

// Prints a JSON object of HTML documents for the screen catalogue, by the name of their state.
const [origin] = process.argv.slice(2);
if (!origin) throw new Error('Usage: print-samples.js <origin of a running server>');

const booking = buildSampleBooking(origin);
const emails = Object.entries(renderSampleEmails(booking)).map(([name, { html }]) => [
  `email-${name}`,
  html,
]);
process.stdout.write(
  JSON.stringify({ ...Object.fromEntries(emails), ...renderSamplePages(booking) }),
);
