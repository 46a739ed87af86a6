import { Platform } from 'react-native';

const inBrowser = (style) => Platform.select({ web: style, default: {} });

/** For a mark that only its fill draws, which a high-contrast mode would take away. */
export const ownColors = inBrowser({ forcedColorAdjust: 'none' });

/** What a multiline field does by itself on a phone. */
export const growsWithText = inBrowser({ fieldSizing: 'content' });

/** For a card of a long list: out of view it is neither laid out nor painted, but Find still sees it. */
export const drawnInView = (usualHeight) =>
  inBrowser({ contentVisibility: 'auto', containIntrinsicBlockSize: `auto ${usualHeight}px` });
