import pick from 'lodash/pick';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { space } from '../../../styles';
import { useDialog } from '../../hooks/useDialog';
import { focus } from '../../services/input/focus';
import { host } from '../../services/host';
import { IconButton } from './Button';

/** Each is named after the key that makes it. */
const movesFrom = (index, count) =>
  [
    { name: 'Home', label: 'Move to the top', icon: 'chevron-up-circle-outline', to: 0 },
    { name: 'ArrowUp', label: 'Move up', icon: 'arrow-up', to: index - 1 },
    { name: 'ArrowDown', label: 'Move down', icon: 'arrow-down', to: index + 1 },
    { name: 'End', label: 'Move to the end', icon: 'chevron-down-circle-outline', to: count - 1 },
  ].filter(({ to }) => to !== index && to >= 0 && to < count);

/** Moves its row by a drag, by keys, by a screen reader's actions, or from the menu that a tap opens. */
export function DragHandle({ name, index, count, onLift, onPull, onDrop, onMove }) {
  const ask = useDialog();
  const moves = movesFrom(index, count);
  const pan = usePanGesture({
    disableReanimated: true,
    // Less than a list needs to start scrolling, so that the handle gets the drag.
    activeOffsetY: [-space.xs, space.xs],
    onActivate: onLift,
    onUpdate: ({ translationY }) => onPull(translationY),
    onDeactivate({ canceled }) {
      host.ignoreClickAfterDrag();
      onDrop(canceled);
    },
  });

  const make = (move) => move && onMove(move.to);
  const makeByKey = (key) => make(moves.find((move) => move.name === key));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two"
          scale="lg"
          label={`Move ${name}`}
          accessibilityActions={moves.map((move) => pick(move, 'name', 'label'))}
          onAccessibilityAction={({ nativeEvent }) => makeByKey(nativeEvent.actionName)}
          {...focus.keys(['Home', 'ArrowUp', 'ArrowDown', 'End'], makeByKey)}
          onPress={async () => make(await ask({ title: name, options: moves }))}
        />
      </View>
    </GestureDetector>
  );
}
