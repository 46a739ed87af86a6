import { View } from 'react-native';
import { backgrounds, radius, size, themed } from '../../../styles';
import { PHASE } from '../../text/labels';
import { Icon } from '../common/Icon';

/** A phase by its colour and its shape. */
export function PhaseMark({ phase }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[phase]]}>
      <Icon name={PHASE[phase].icon} scale="tiny" tone="onAccent" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  mark: {
    width: size.marker,
    height: size.marker,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ...backgrounds(colors.phase),
}));
