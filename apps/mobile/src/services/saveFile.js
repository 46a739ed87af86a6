import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORT_FILE_NAME } from './config';

const exportFile = () => new File(Paths.cache, EXPORT_FILE_NAME);

export async function saveExport(text) {
  const file = exportFile();
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** On Android the receiving app reads the file later, so it stays until the person leaves. */
export function forgetExport() {
  const file = exportFile();
  if (file.exists) file.delete();
}
