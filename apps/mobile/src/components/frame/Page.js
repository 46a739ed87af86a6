import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useColors } from '../../../styles';
import { Gradient } from '../common/Gradient';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';

/** The gradient under every screen, clear of the status bar, notches and the keyboard. */
export function Page({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Gradient colors={useColors().page} style={pageStyles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[pageStyles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Gradient>
  );
}

export function TabTitle({ title, children }) {
  return (
    <Row gap="sm" wrap style={styles.title}>
      <Text variant="display" level={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const NO_ITEMS = [];
const Gap = () => <View style={styles.gap} />;

// In a browser, the rows of a covered screen measure 0, and the list would lose its place.
const Cell = ({ onLayout, onFocusCapture, style, children }) => (
  <View
    style={style}
    onFocusCapture={onFocusCapture}
    onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
  >
    {children}
  </View>
);

// A scroll's last event comes a moment late. If the screen is covered by then, it reports the top.
const renderScroller = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)}
  />
);

/**
 * A tab that is one long list. Items carry a `key`; `floating` is its add button. It draws
 * `firstItems` at once, and then, a few at a time, those within `screensAhead` of the screen on
 * show. Seven screens hold an ordinary day, so that a browser's Find reaches all of it. It opens
 * scrolled down by `startsAt`.
 */
export function ListPage({
  header,
  items = NO_ITEMS,
  renderItem,
  footer,
  floating,
  firstItems = 6,
  screensAhead = 7,
  startsAt = 0,
}) {
  const list = useRef(null);
  useScrollToTop(list);
  const hasStarted = useRef(startsAt === 0);
  function start() {
    if (hasStarted.current || items.length === 0) return;
    hasStarted.current = true;
    list.current.scrollToOffset({ offset: startsAt, animated: false });
  }
  return (
    <Page>
      <View style={[pageStyles.column, styles.floating]}>{floating}</View>
      <FlatList
        ref={list}
        data={items}
        onContentSizeChange={start}
        renderItem={renderItem}
        CellRendererComponent={Cell}
        renderScrollComponent={renderScroller}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
        ListFooterComponent={
          footer ? <Stack style={items.length > 0 && styles.footer}>{footer}</Stack> : null
        }
        initialNumToRender={firstItems}
        maxToRenderPerBatch={2}
        windowSize={2 * screensAhead + 1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
    </Page>
  );
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
});

const styles = StyleSheet.create({
  list: { paddingTop: space.xl, paddingBottom: size.addButton + space.xxl },
  gap: { height: space.md },
  title: { minHeight: size.touch, justifyContent: 'space-between' },
  footer: { marginTop: space.md },
  header: { marginBottom: space.md },
  floating: {
    position: 'absolute',
    bottom: 0,
    // Above the list that follows it: it comes first for the keyboard and screen readers.
    zIndex: 1,
    height: size.addButton + space.lg,
    pointerEvents: 'box-none',
  },
});
