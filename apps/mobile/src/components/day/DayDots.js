import { entriesOf, isDaily } from '@selfcare/planner';
import { View } from 'react-native';
import mapValues from 'lodash/mapValues';
import { backgrounds, ownColors, radius, size, space, themed } from '../../../styles';
import { CATEGORY } from '../../text/labels';
import { listed } from '../../text/words';

const MOST_DOTS = 3;
const DAILY = 'daily';

/** What tells a day apart: the categories of its steps that aren't daily, or else one plain dot. */
export function dotsOf(day) {
  const entries = day ? entriesOf(day) : [];
  const categories = new Set();
  for (const { routine, step } of entries)
    if (!isDaily(routine, step)) categories.add(routine.category);
  const special = Object.keys(CATEGORY).filter((category) => categories.has(category));
  return special.length > 0 || entries.length === 0 ? special : [DAILY];
}

/** The same for a screen reader. */
export function describeDots(dots) {
  const names = dots.flatMap((dot) => CATEGORY[dot]?.label.toLowerCase() ?? []);
  return dots.length > 0 && `steps planned${names.length > 0 ? `: ${listed(names)}` : ''}`;
}

export function DayDots({ dots, isOnAccent }) {
  const styles = useStyles();
  return dots
    .slice(0, MOST_DOTS)
    .map((dot) => <View key={dot} style={[styles.dot, styles[isOnAccent ? 'onAccent' : dot]]} />);
}

const useStyles = themed((colors) => ({
  dot: {
    ...ownColors,
    width: size.dot,
    height: size.dot,
    marginHorizontal: space.hair / 2,
    borderRadius: radius.round,
  },
  ...backgrounds({
    ...mapValues(colors.category, 'ink'),
    [DAILY]: colors.outline,
    onAccent: colors.onAccent,
  }),
}));
