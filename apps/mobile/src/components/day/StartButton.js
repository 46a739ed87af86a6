import { useNavigation } from '@react-navigation/native';
import { radius, space, themed } from '../../../styles';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

export function StartButton({ routineId, date, slot, context }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable
      label={`Start ${context}`}
      onPress={() => navigation.navigate('Start', { routineId, date, slot })}
    >
      <Row gap="xs" style={styles.pill}>
        <Icon name="play" scale="sm" />
        <Text variant="label" tone="accentText">
          Start
        </Text>
      </Row>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    backgroundColor: colors.tint,
    borderRadius: radius.round,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
}));
