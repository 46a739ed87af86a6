import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ownColors, radius, size, space, stroke, themed, useColors } from '../../../styles';
import { useEdit } from '../../hooks/useEdit';
import { lightTap } from '../../services/haptics';
import { toggleDone } from '../../store/edits/completions';
import { selectLive } from '../../store/selectors/records';
import { IconButton } from '../common/Button';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

/** It watches its own completion and takes only plain values, so a check redraws nothing else. */
export const StepRow = memo(function StepRow(props) {
  const { stepId, routineId, date, title, note, products, context, isFuture, onOpen } = props;
  const styles = useStyles();
  const colors = useColors();
  const edit = useEdit();
  const [showsNote, setShowsNote] = useState(false);
  const isDone = useSelector((state) => Boolean(selectLive(state, 'completion', { stepId, date })));

  function toggle() {
    if (edit(toggleDone({ stepId, routineId, date }))) lightTap();
  }

  // A check changes only colours, so that nothing has to be laid out again.
  return (
    <Gradient across colors={isDone ? colors.doneGradient : colors.cardGradient}>
      <Row gap="none" style={styles.row}>
        <Tappable
          role="checkbox"
          label={`${title}, ${context}`}
          checked={isDone}
          aria-readonly={isFuture}
          onPress={toggle}
          style={styles.target}
        >
          <View style={[styles.circle, isDone && styles.done, isFuture && styles.future]}>
            <Icon name="checkmark" tone={isDone ? 'onDone' : 'clear'} />
          </View>
        </Tappable>
        <Tappable onPress={() => onOpen(routineId)} style={styles.text}>
          <Text variant="strong">{title}</Text>
          {products ? <Hint>{products}</Hint> : null}
        </Tappable>
        {note ? (
          <IconButton
            icon={showsNote ? 'document-text' : 'document-text-outline'}
            tone="accentText"
            label={`Note on ${title}`}
            aria-expanded={showsNote}
            onPress={() => setShowsNote(!showsNote)}
          />
        ) : null}
      </Row>
      {showsNote && <Hint style={styles.note}>{note}</Hint>}
    </Gradient>
  );
});

const useStyles = themed((colors) => ({
  row: { paddingHorizontal: space.sm, alignItems: 'stretch' },
  target: { width: size.touch, minHeight: size.control, alignItems: 'center' },
  circle: {
    ...ownColors,
    width: size.checkbox,
    height: size.checkbox,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.done, borderColor: colors.done },
  future: { borderStyle: 'dotted' },
  text: { flex: 1, padding: space.xs },
  note: { marginLeft: size.touch + space.md, marginRight: space.lg, marginBottom: space.sm },
}));
