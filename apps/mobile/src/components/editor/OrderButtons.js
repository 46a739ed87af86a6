import { IconButton } from '../common/Button';
import { Row } from '../common/Stack';

export function OrderButtons({ name, index, isLast, onMove }) {
  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
    </Row>
  );
}
