import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { space, themed } from '../../../styles';
import { saveOutbox } from '../../store/device/keepOutbox';
import { Button } from '../common/Button';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { pageStyles } from '../frame/Page';

/** Stays above every screen for as long as the last edit is only in memory. */
export function WriteFailure() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  if (!useSelector((state) => state.sync.writeFailed)) return null;
  return (
    <View style={[styles.banner, { paddingTop: top + space.sm }]}>
      <Row role="alert" gap="xs" wrap style={pageStyles.column}>
        <Stack grow style={styles.text}>
          <Text variant="label" tone="error">
            Your last change couldn&apos;t be saved on this device. Its storage may be full.
          </Text>
        </Stack>
        <Button label="Try again" tone="plain" onPress={() => dispatch(saveOutbox())} />
      </Row>
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: { backgroundColor: colors.card, paddingBottom: space.sm },
  text: { flexBasis: '60%' },
}));
