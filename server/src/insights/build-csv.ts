import { stringify } from 'csv-stringify/sync';
import type { Currency } from '../common/format/format-money.js';
import type { BookingExportRow, PaymentExportRow } from './exports.repository.js';

/** Maps each heading to the function that reads its cell. */
type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

const LABELS = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  completed: 'Completed',
  cancelled: 'Canceled',
  no_show: 'No-show',
  app_quick: 'Quick Book',
  public_site: 'Website',
  external: 'Other site',
  card_link: 'Payment link',
  cash: 'Cash',
  other: 'Other',
  paid: 'Paid',
  refunded: 'Refunded',
};

/** Major units without a symbol or separators, which a spreadsheet reads as a number. */
function formatAmount(amount: number, { currencyExponent }: Currency): string {
  return (amount / 10 ** currencyExponent).toFixed(currencyExponent);
}

export const BOOKING_CSV_COLUMNS: CsvColumns<BookingExportRow> = {
  'Trip date': (row) => row.localStart.slice(0, 10),
  'Start time': (row) => row.localStart.slice(11),
  Trip: (row) => row.tripTitle,
  Guest: (row) => row.guestName,
  Email: (row) => row.guestEmail,
  // A space keeps an all-digit number as text; a spreadsheet would drop its leading zero.
  Phone: (row) => row.guestPhone?.replace(/^(\d+)(\d{4})$/, '$1 $2') ?? null,
  'Party size': (row) => row.partySize,
  Guide: (row) => row.guideName,
  Status: (row) => LABELS[row.status],
  Source: (row) => LABELS[row.source],
  Total: (row) => formatAmount(row.totalPrice, row),
  Paid: (row) => formatAmount(row.amountPaid, row),
  Currency: (row) => row.currency,
  'Booked on': (row) => row.localCreatedAt.slice(0, 10),
  Notes: (row) => row.notes,
  'Booking ID': (row) => row.bookingId,
};

export const PAYMENT_CSV_COLUMNS: CsvColumns<PaymentExportRow> = {
  'Paid on': (row) => row.localPaidAt.slice(0, 10),
  Guest: (row) => row.guestName,
  Trip: (row) => row.tripTitle,
  'Trip date': (row) => row.localStart.slice(0, 10),
  Method: (row) => LABELS[row.method],
  Status: (row) => LABELS[row.status],
  Amount: (row) => formatAmount(row.amount, row),
  Revenue: (row) => formatAmount(row.status === 'paid' ? row.amount : 0, row),
  Currency: (row) => row.currency,
  'Booking ID': (row) => row.bookingId,
};

export function buildCsv<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const records = rows.map((row) => Object.values(columns).map((readCell) => readCell(row)));
  return stringify([Object.keys(columns), ...records], {
    // Without the byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Gnumeric guesses the separator from the first quoted cell, which must be a heading.
    quoted: true,
    // Where the list separator is a semicolon, a spreadsheet starts new cells inside the text.
    cast: { string: (text) => text.replace(/[;\t\n\r][ "]*(?=[=+\-@])/g, "$&'") },
  });
}
