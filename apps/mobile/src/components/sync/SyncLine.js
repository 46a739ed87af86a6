import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { size, space, themed } from '../../../styles';
import { selectHasUnsynced, selectOutbox } from '../../store/selectors/account';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

// An edit that syncs within this time is not worth a word.
const PATIENCE_MS = 4000;

function selectTrouble(state) {
  const { failure, download } = state.sync;
  const kept = selectHasUnsynced(state) ? '. Your changes wait on this device.' : '';
  if (failure) return `${failure === 'offline' ? 'Offline' : "Can't sync right now"}${kept}`;
  return download ? 'Fetching your history' : null;
}

function SlowEdits() {
  const isWaiting = useSelector(selectHasUnsynced);
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !isWaiting) setIsSlow(false);
  useEffect(() => {
    const timer = isWaiting && setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isSlow ? <Line>Your changes are waiting to sync</Line> : null;
}

function Line({ children }) {
  return (
    <Text variant="caption" tone="muted" centered style={useStyles().line}>
      {children}
    </Text>
  );
}

function Progress() {
  const styles = useStyles();
  const download = useSelector((state) => state.sync.download);
  if (!download) return null;
  const percent = Math.round((100 * download.received) / (download.received + download.remaining));
  return (
    <View
      role="progressbar"
      aria-label="History fetched"
      aria-valuenow={percent}
      style={[styles.progress, { width: `${percent}%` }]}
    />
  );
}

/** The one quiet line about sync. It is empty while all is well. */
export function SyncLine() {
  const navigation = useNavigation();
  const trouble = useSelector(selectTrouble);
  const hasRejected = useSelector((state) => selectOutbox(state).rejected.length > 0);
  if (hasRejected) {
    return (
      <Tappable onPress={() => navigation.navigate('SetAside')}>
        <Line>Some changes are only on this device. See why</Line>
      </Tappable>
    );
  }
  return (
    <View role="status">
      {trouble ? <Line>{trouble}</Line> : <SlowEdits />}
      <Progress />
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { paddingTop: space.sm, paddingHorizontal: space.lg },
  progress: { height: size.progress, marginTop: space.xs, backgroundColor: colors.accent },
}));
