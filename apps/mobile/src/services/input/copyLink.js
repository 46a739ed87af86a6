import { Share, TurboModuleRegistry } from 'react-native';

/** Resolves to whether the link is on the clipboard; if not, the share sheet has offered it. */
export async function copyLink(url) {
  // Expo Go lacks the native module, and the library throws on import without it.
  if (!TurboModuleRegistry.get('RNCClipboard')) {
    await Share.share({ message: url });
    return false;
  }
  require('@react-native-clipboard/clipboard').default.setString(url);
  return true;
}
