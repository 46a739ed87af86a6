import { View } from 'react-native';
import { backgrounds, radius, size, stroke, themed } from '../../../styles';
import { PHASE } from '../../text/labels';
import { Icon } from '../common/Icon';

export const phaseIcon = (phase, isHollow) => PHASE[phase].icon + (isHollow ? '-outline' : '');

/** A phase by its colour and its shape. A period that is only an estimate is hollow. */
export function PhaseMark({ phase, isEstimate }) {
  const styles = useStyles();
  const isHollow = isEstimate && phase === 'menstrual';
  return (
    <View style={[styles.mark, isHollow ? styles.hollow : styles[phase]]}>
      <Icon
        name={phaseIcon(phase, isHollow)}
        scale="tiny"
        tone={isHollow ? 'estimate' : 'onAccent'}
      />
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
  hollow: { borderWidth: stroke.thin, borderStyle: 'dashed', borderColor: colors.estimate },
  ...backgrounds(colors.phase),
}));
