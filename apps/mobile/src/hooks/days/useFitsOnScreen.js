import { useWindowDimensions } from 'react-native';
import { size } from '../../../styles';

// Generous guesses, since they are needed before anything has been laid out.
const HEIGHT = { header: 250, heading: 44, card: 72, step: size.stepRow + 4, tabBar: 90 };

function heightOf({ card, isFolded }) {
  if (!card) return HEIGHT.heading;
  return HEIGHT.card + (isFolded ? 0 : card.entries.length * HEIGHT.step);
}

/** Makes `fits(items)`: whether these first items of Today's list all fit on the screen. */
export function useFitsOnScreen() {
  const { height, fontScale } = useWindowDimensions();
  const room = (height - HEIGHT.tabBar) / fontScale - HEIGHT.header;
  return (items) => items.reduce((sum, item) => sum + heightOf(item), 0) <= room;
}
