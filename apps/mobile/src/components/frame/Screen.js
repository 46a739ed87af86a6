import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../../styles';
import { FormContext, useFormScroll } from '../../hooks/forms/useFormScroll';
import { IconButton } from '../common/Button';
import { Page, pageStyles } from './Page';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';

// At a large text size, a longer title that stayed in view would fill a small screen.
const LONGEST_FIXED_TITLE = 24;

/** A screen above the tabs: a back chevron, a centred title, and a `footer` that stays in view. */
export function Screen({ title, footer, closes, failedSaves = 0, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { form, scroller, content, ...listeners } = useFormScroll(failedSaves);
  const titleScrolls = title.length > LONGEST_FIXED_TITLE;
  const header = (
    <Row gap="none" style={[pageStyles.column, styles.header]}>
      <IconButton
        icon={closes ? 'close' : 'chevron-back'}
        scale="lg"
        tone="text"
        label={closes ? 'Close' : 'Back'}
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
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...listeners}>
        {titleScrolls && header}
        <View
          ref={content}
          collapsable={false}
          style={[pageStyles.column, styles.content, !footer && { marginBottom: bottom }]}
        >
          <FormContext value={form}>{children}</FormContext>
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
