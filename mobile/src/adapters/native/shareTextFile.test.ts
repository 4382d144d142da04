import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareTextFile } from './shareTextFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'payments.csv', mimeType: 'text/csv', content: 'Guest\r\nJosé\r\n' };

it('passes a cached file and its type to the share sheet', async () => {
  await shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'payments.csv').uri, {
    mimeType: 'text/csv',
    dialogTitle: 'payments.csv',
  });
});

it('replaces the content of an earlier file with the same name', async () => {
  await shareTextFile({ ...CSV_FILE, content: 'The longer content of an earlier export' });

  await shareTextFile(CSV_FILE);

  expect(await new File(Paths.cache, 'payments.csv').text()).toBe('Guest\r\nJosé\r\n');
});
