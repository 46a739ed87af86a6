import { RANGES } from '@selfcare/records';
import { focus } from '../../services/input/focus';
import { plural } from '../../text/words';
import { IconButton } from '../common/Button';
import { Field } from '../fields/Field';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const STARS = Array.from({ length: RANGES.rating.maximum }, (_, i) => i + 1);
const starIcon = (star, rating) => (star <= rating ? 'star' : 'star-outline');

export function Stars({ rating, scale = 'sm' }) {
  if (!rating) return null;
  return (
    <Row accessible role="img" aria-label={`Rated ${rating} of ${STARS.length}`} gap="hair">
      {STARS.map((star) => (
        <Icon key={star} name={starIcon(star, rating)} scale={scale} />
      ))}
    </Row>
  );
}

export function RatingField({ value, onChange }) {
  return (
    <Field label="Rating" hint={value && 'Tap the same star again to clear it.'}>
      <Row role="radiogroup" aria-label="Rating" gap="none" {...focus.arrowKeys()}>
        {STARS.map((star) => (
          <IconButton
            key={star}
            role="radio"
            label={plural(star, 'star')}
            checked={star === value}
            icon={starIcon(star, value)}
            scale="lg"
            tone="accentText"
            onPress={() => onChange(star === value ? null : star)}
          />
        ))}
      </Row>
    </Field>
  );
}
