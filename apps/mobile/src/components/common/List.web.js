import { memo, startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../../styles';

// FlatList draws new rows within a frame of the scroll, and redraws and measures all the others.
// This only adds to its end, in transitions, which React spreads over as many frames as they need.

const ITEMS_PER_TURN = 4;
const AHEAD = '0px 0px 150% 0px';

/** A list that was edited stays as long as it was; one with other items starts short again. */
function countToKeep(drawn, items, firstItems) {
  const keys = new Set(drawn.items.slice(0, drawn.count).map(({ key }) => key));
  const kept = items.filter(({ key }) => keys.has(key)).length;
  return Math.max(firstItems, Math.min(drawn.count, kept + firstItems));
}

const Item = memo(function Item({ item, renderItem }) {
  return renderItem({ item });
});

export function List({ ref, header, items, renderItem, footer, firstItems, contentStyle }) {
  const scroller = useRef(null);
  const end = useRef(null);
  const [drawn, setDrawn] = useState({ items, count: firstItems });
  const count = drawn.items === items ? drawn.count : countToKeep(drawn, items, firstItems);
  const hasMore = count < items.length;
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current.scrollTo({ y: 0, animated: false }),
  }));

  useEffect(() => {
    const draw = (more) => startTransition(() => setDrawn({ items, count: count + more }));
    if (drawn.items !== items) draw(0);
    if (!hasMore) return;
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1).isIntersecting && draw(ITEMS_PER_TURN),
      { root: scroller.current, rootMargin: AHEAD },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [count, drawn, hasMore, items]);

  return (
    <ScrollView ref={scroller} style={styles.scroller} contentContainerStyle={contentStyle}>
      {header}
      <View style={styles.items}>
        {items.slice(0, count).map((item) => (
          <Item key={item.key} item={item} renderItem={renderItem} />
        ))}
      </View>
      {hasMore ? <View ref={end} /> : footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A control that gets the focus scrolls clear of the add button.
  scroller: { scrollPaddingBottom: size.addButton + space.xl },
  items: { gap: space.md },
});
