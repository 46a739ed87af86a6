import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { radius, size, space, textWidth, themed } from '../../../styles';
import { useEdit } from '../../hooks/useEdit';
import { noticeDismissed } from '../../store/slices/notice';
import { pageStyles } from './Page';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const SHOWN_MS = { plain: 4000, withUndo: 10_000 };

/** The passing message. It lets taps through, apart from its Undo. */
export function NoticeBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const edit = useEdit();
  const notice = useSelector((state) => state.notice);
  const { top } = useSafeAreaInsets();
  const [focused, setFocused] = useState(null);

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  useEffect(() => {
    if (!notice || notice === focused) return undefined;
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      notice.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [dispatch, focused, notice]);

  function undo() {
    dispatch(noticeDismissed());
    edit(notice.undo);
  }

  return (
    <View role="status" style={[pageStyles.column, styles.frame, { marginTop: top }]}>
      {notice && (
        <Row wrap gap="none" style={styles.bar}>
          <Text variant="label" tone="onInverse" style={styles.text}>
            {notice.text}
          </Text>
          {notice.undo && (
            <Tappable
              onPress={undo}
              onFocus={() => setFocused(notice)}
              onBlur={() => setFocused(null)}
              style={styles.undo}
            >
              <Text variant="button" tone="accentOnInverse">
                Undo
              </Text>
            </Tappable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    position: 'absolute',
    // Over the title alone: anywhere else it would hide Back, a field, the add button or Save.
    top: space.sm,
    zIndex: 1,
    paddingHorizontal: size.touch,
    pointerEvents: 'box-none',
  },
  bar: {
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: colors.highShadow,
    pointerEvents: 'box-none',
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(size.word),
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  undo: { outlineColor: colors.accentOnInverse },
}));
