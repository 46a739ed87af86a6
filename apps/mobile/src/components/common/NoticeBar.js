import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { radius, size, space, themed } from '../../../styles';
import { useEdit } from '../../hooks/useEdit';
import { noticeDismissed } from '../../store/slices/notice';
import { pageStyles } from './Page';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withUndo: 10_000 };

/** The passing message. It lets taps through, apart from its Undo. */
export function NoticeBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const edit = useEdit();
  const notice = useSelector((state) => state.notice);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      notice.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  function undo() {
    dispatch(noticeDismissed());
    edit(notice.undo);
  }

  return (
    <View role="status" style={[pageStyles.column, styles.frame, { marginBottom: bottom }]}>
      {notice && (
        <Row style={[styles.bar, !notice.undo && styles.untouchable]}>
          <Text variant="label" tone="onInverse" style={styles.text}>
            {notice.text}
          </Text>
          {notice.undo && (
            <Tappable onPress={undo}>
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
    // Clear of the add button, which it would hide, and where a tap could land on Undo.
    bottom: size.tabBar + size.addButton + space.xl,
    pointerEvents: 'box-none',
  },

  bar: {
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: colors.highShadow,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.md },
}));
