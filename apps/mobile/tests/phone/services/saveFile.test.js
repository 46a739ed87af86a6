import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile } from '../../../src/services/files/pickFile';
import { forgetExport, saveExport } from '../../../src/services/files/saveFile';
import { system } from '../support/system';

let write;
beforeEach(() => {
  // The library's stand-in writes at once. A phone writes on another thread.
  write = jest.spyOn(File.prototype, 'write').mockImplementation(async function (text) {
    await jest.advanceTimersByTimeAsync(1);
    this.writeSync(text);
  });
});

test('the latest export is shared as a JSON file, which stays until it is forgotten', async () => {
  await saveExport('{"first":true}');
  await saveExport('{}');
  const { uri, text, mimeType } = system.sharedFiles.at(-1);
  expect([text, mimeType]).toEqual(['{}', 'application/json']);
  expect(await new File(uri).text()).toBe('{}');

  forgetExport();
  forgetExport();
  expect(new File(uri).exists).toBe(false);
});

test('an export that could not be written is an error, and nothing is shared', async () => {
  write.mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(saveExport('{}')).rejects.toThrow('The disk is full.');
  expect(system.sharedFiles).toEqual([]);
});

test("a picked file is read, and only iOS's copy of it is deleted", async () => {
  const file = { name: 'data.csv', size: 10, text: async () => 'Name', delete: jest.fn() };
  const picker = jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file });
  const checkSize = jest.fn();
  expect(await pickFile(checkSize)).toEqual({ name: 'data.csv', text: 'Name' });
  expect(checkSize).toHaveBeenCalledWith(10);
  expect(file.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);

  picker.mockResolvedValue({ result: null, canceled: true });
  expect(await pickFile(checkSize)).toBeNull();
});
