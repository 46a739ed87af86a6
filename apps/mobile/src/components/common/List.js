import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../styles';

const Gap = () => <View style={styles.gap} />;
const keyOf = (item) => item.key;

/** A scrolling list that draws `firstItems` at once, and the rest as they come near. */
export function List({ ref, header, items, renderItem, footer, firstItems, contentStyle }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={scroller}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={firstItems}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.md } });
