import pg from 'pg';

const { builtins } = pg.types;

/** Parses columns into the formats of the API, independently of the host's time zone. */
export const rowTypes = new pg.TypeOverrides();

rowTypes.setTypeParser(builtins.INT8, Number);
rowTypes.setTypeParser(builtins.NUMERIC, Number);
// 2027-03-12
rowTypes.setTypeParser(builtins.DATE, (text) => text);
// 07:00
rowTypes.setTypeParser(builtins.TIME, (text) => text.slice(0, 5));
// 2027-03-12T07:00
rowTypes.setTypeParser(builtins.TIMESTAMP, (text) => `${text.slice(0, 10)}T${text.slice(11, 16)}`);
// 2027-03-12T12:00:00.500Z, from 2027-03-12 12:00:00.5+00. Every connection is set to UTC.
rowTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
});
