import { Platform } from 'react-native';

const inBrowser = (style) => Platform.select({ web: style, default: {} });

/** For a mark that only its fill draws, which a high-contrast mode would take away. */
export const ownColors = inBrowser({ forcedColorAdjust: 'none' });

/** What a multiline field does by itself on a phone. */
export const growsWithText = inBrowser({ fieldSizing: 'content' });
