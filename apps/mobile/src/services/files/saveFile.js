import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORT_FILES } from '../config';

/** `content` is text or bytes. */
export async function saveExport(content, kind = 'json') {
  const { name, ...type } = EXPORT_FILES[kind];
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, type);
}

/** On Android the receiving app reads a file later, so they stay until the person leaves. */
export function forgetExport() {
  for (const { name } of Object.values(EXPORT_FILES)) {
    const file = new File(Paths.cache, name);
    if (file.exists) file.delete();
  }
}
