import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius, space, themed } from '../../../styles';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { lightTap } from '../../services/input/haptics';
import { Announcement } from './Announcement';
import { DragHandle } from './DragHandle';

const FRAME_MS = 16;

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

/** The place of the row `from` once it has moved by `offset`: past each row that it half covers. */
function placeAt(heights, from, offset) {
  const step = Math.sign(offset);
  let place = from;
  for (let left = Math.abs(offset); left > heights[place + step] / 2; left -= heights[place]) {
    place += step;
  }
  return place;
}

/** Follows one drag at a time, and scrolls the screen while the row is held at its edge. */
function useDrag(list, onDrop) {
  const { measure, scrollToward } = useContext(FormContext);
  const [drag, setDrag] = useState(null);
  const [offset] = useState(() => new Animated.Value(0));
  const held = useRef(null);

  function follow() {
    const { from, heights, pulled, scrolled } = held.current;
    const [above, below] = [heights.slice(0, from), heights.slice(from + 1)].map(sum);
    held.current.moved = Math.min(below, Math.max(-above, pulled + scrolled));
    offset.setValue(held.current.moved);
    const to = placeAt(heights, from, held.current.moved);
    if (to !== held.current.to) setDrag({ from, to, height: heights[from] });
    held.current.to = to;
  }

  const scroll = useEffectEvent(() => {
    if (!held.current) return;
    const { from, heights, listTop, moved, pulled } = held.current;
    const top = listTop + sum(heights.slice(0, from)) + moved;
    held.current.scrolled += scrollToward(
      pulled < 0 ? top : top + heights[from],
      Math.sign(pulled),
    );
    follow();
  });
  const isDragging = Boolean(drag);
  useEffect(() => {
    const timer = isDragging && setInterval(scroll, FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return {
    drag,
    offset,
    lift(from, heights) {
      const lifted = { from, heights, pulled: 0, scrolled: 0 };
      held.current = lifted;
      measure(list.current, (top) => (lifted.listTop = top));
      lightTap();
      follow();
    },
    pull(distance) {
      held.current.pulled = distance;
      follow();
    },
    drop(isCancelled) {
      const { from, to } = held.current;
      held.current = null;
      setDrag(null);
      if (!isCancelled) onDrop(from, to);
    },
  };
}

/** How far a row steps aside for the one that is dragged. */
function asideFor({ from, to, height }, index) {
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

/**
 * Rows of a Screen that the person can put in order. `items` have an `id`, and `onMove(from, to)`
 * takes their indexes. A single row has no handle.
 */
export function Sortable({ items, nameOf, renderItem, onMove }) {
  const styles = useStyles();
  const list = useRef(null);
  const heights = useRef({});
  const [lastMove, setLastMove] = useState(null);
  const { drag, offset, lift, pull, drop } = useDrag(list, move);

  function move(from, to) {
    if (to === from || !items[to]) return;
    setLastMove(`${nameOf(items[from])} is now ${to + 1} of ${items.length}`);
    onMove(from, to);
  }

  const heightsInOrder = () => items.map(({ id }) => heights.current[id]);
  const shift = (index) => (index === drag.from ? offset : asideFor(drag, index));

  return (
    <GestureHandlerRootView style={fixed.root}>
      <View ref={list} collapsable={false}>
        {items.map((item, index) => (
          <Animated.View
            key={item.id}
            onLayout={({ nativeEvent }) => (heights.current[item.id] = nativeEvent.layout.height)}
            style={[
              styles.row,
              index === drag?.from && styles.lifted,
              { transform: [{ translateY: drag ? shift(index) : 0 }] },
            ]}
          >
            <View style={fixed.content}>{renderItem(item, index)}</View>
            {items.length > 1 && (
              <DragHandle
                name={nameOf(item)}
                index={index}
                count={items.length}
                onLift={() => lift(index, heightsInOrder())}
                onPull={pull}
                onDrop={drop}
                onMove={(to) => move(index, to)}
              />
            )}
          </Animated.View>
        ))}
      </View>
      <Announcement text={lastMove} />
    </GestureHandlerRootView>
  );
}

const fixed = StyleSheet.create({
  root: { marginHorizontal: -space.sm },
  content: { flex: 1, minWidth: 0 },
});

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  lifted: { zIndex: 1, backgroundColor: colors.tint, boxShadow: colors.highShadow },
}));
