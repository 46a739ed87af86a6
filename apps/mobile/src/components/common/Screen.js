import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../../styles';
import { IconButton } from './Button';
import { RevealContext } from './Field';
import { Page, pageStyles } from './Page';
import { Row, Stack } from './Stack';
import { Text } from './Text';

// At a large text size, a longer title that stayed in view would fill a small screen.
const LONGEST_FIXED_TITLE = 24;

/** Scrolls to the first message that asks, once for each count of refused saves. */
function useReveal(refusals) {
  const scroller = useRef(null);
  const content = useRef(null);
  const revealed = useRef(0);
  const reveal = useCallback(
    (view) => {
      if (revealed.current === refusals) return;
      revealed.current = refusals;
      view.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - size.revealMargin), animated: false }),
      );
    },
    [refusals],
  );
  useEffect(() => {
    revealed.current = refusals;
  }, [refusals]);
  return { scroller, content, reveal };
}

/** A screen above the tabs: a back chevron, a centred title, and a `footer` that stays in view. */
export function Screen({ title, footer, refusals = 0, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { scroller, content, reveal } = useReveal(refusals);
  const titleScrolls = title.length > LONGEST_FIXED_TITLE;
  const header = (
    <Row gap="none" style={[pageStyles.column, styles.header]}>
      <IconButton
        icon="chevron-back"
        scale="lg"
        tone="text"
        label="Back"
        onPress={navigation.goBack}
      />
      <Text variant="title" level={1} centered style={styles.title}>
        {title}
      </Text>
    </Row>
  );
  return (
    <Page>
      {!titleScrolls && header}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        {titleScrolls && header}
        <View
          ref={content}
          collapsable={false}
          style={[pageStyles.column, styles.content, !footer && { marginBottom: bottom }]}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {footer && (
        <Stack gap="sm" style={[pageStyles.column, styles.footer, { marginBottom: bottom }]}>
          {footer}
        </Stack>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs, paddingTop: space.md, paddingBottom: space.sm },
  title: { flex: 1, marginRight: size.touch },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { paddingVertical: space.md },
});
