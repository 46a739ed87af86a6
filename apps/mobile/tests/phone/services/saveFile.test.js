import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetExport, saveExport } from '../../../src/services/saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the latest export is shared as a JSON file, which stays until it is forgotten', async () => {
  await saveExport('{"first":true}');
  await saveExport('{}');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), mimeType]).toEqual(['{}', 'application/json']);

  forgetExport();
  forgetExport();
  expect(new File(uri).exists).toBe(false);
});
