import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Lets the person choose a file, and resolves to its `name` and `text`, or to null. */
export async function pickFile(checkSize) {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  try {
    checkSize(file.size);
    return { name: file.name, text: await file.text() };
  } finally {
    // iOS hands over a copy, which must not stay behind. On Android this is the person's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}
