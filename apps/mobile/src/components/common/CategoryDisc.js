import { useColors } from '../../../styles';
import { CATEGORY, labelIn } from '../../text/labels';
import { IconDisc } from './Icon';

/** A category's icon on its tint. */
export function CategoryDisc({ category, small }) {
  const tints = useColors().category;
  const { icon } = labelIn(CATEGORY, category);
  return <IconDisc name={icon} colors={tints[category] ?? tints.other} small={small} />;
}
