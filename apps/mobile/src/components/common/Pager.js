import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { size, space } from '../../../styles';
import { host } from '../../services/host';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

/** Changes the page on a sideways swipe: `onPage` gets -1 or 1. */
export function Swipe({ onPage, children }) {
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-space.xl, space.xl],
    failOffsetY: [-space.lg, space.lg],
    onDeactivate({ translationX, canceled }) {
      host.ignoreClickAfterDrag();
      if (!canceled && Math.abs(translationX) > size.touch) onPage(-Math.sign(translationX));
    },
  });
  return (
    <GestureHandlerRootView style={styles.swipe}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** The same by buttons. `unit` is what one page is, such as "month". */
export function PagerTitle({ title, variant = 'heading', unit, isFirst, isLast, onPage }) {
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        tone="accentText"
        label={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => onPage(-1)}
      />
      <View aria-live="polite" style={styles.title}>
        <Text variant={variant} centered>
          {title}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        tone="accentText"
        label={`Next ${unit}`}
        disabled={isLast}
        onPress={() => onPage(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, swipe: { flexGrow: 0 } });
