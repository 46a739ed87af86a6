import uniqBy from 'lodash/uniqBy';
import { StyleSheet } from 'react-native';
import { size } from '../../../styles';
import { describeDetails, describeOften, describeReading } from '../../text/imports';
import { dotted } from '../../text/words';
import { Badge, Callout } from '../common/Card';
import { Chip } from '../fields/Chips';
import { ErrorText } from '../fields/Field';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

const FALLBACKS = [{ kind: 'daily' }, { kind: 'asNeeded' }];
const MOST_CHOICES = 4;

/** The ways to read an unsure step. If the text suggests only one, the usual ones join it. */
function choicesOf({ readings }) {
  const [{ times }] = readings;
  const others = readings.length > 1 || times.length > 1 ? [] : FALLBACKS;
  const namesTimes = readings.some(
    (each) => each.times.length > 1 || each.times[0].slot !== times[0].slot,
  );
  const all = [...readings, ...others.map((schedule) => ({ schedule, times }))];
  const labelled = all.map((reading) => ({ reading, label: describeReading(reading, namesTimes) }));
  return uniqBy(labelled, 'label').slice(0, MOST_CHOICES);
}

function Question({ step, origin, needsAnswer, onSettle, onOpen }) {
  const { source, mayBeNoStep } = origin;
  const name = mayBeNoStep ? `Is ${step.title} a step?` : `When is ${step.title} due?`;
  return (
    <Callout role="group" aria-label={name} gap="sm">
      <Text variant="strong">{step.title}</Text>
      <Hint>
        Your text says “{source}”. {mayBeNoStep ? 'If this is a step, when' : 'When'} should it be
        due?
      </Hint>
      <Row gap="sm" wrap>
        {mayBeNoStep && <Chip label="Not a step" onPress={() => onSettle(origin, null)} />}
        {choicesOf(origin).map(({ reading, label }) => (
          <Chip key={label} label={label} onPress={() => onSettle(origin, reading)} />
        ))}
        <Chip label="Something else…" onPress={onOpen} />
      </Row>
      {needsAnswer && <ErrorText>Choose one before you add this.</ErrorText>}
    </Callout>
  );
}

/** A step in the review. One that is unsure asks, unless another of its line `isAskedAbove`. */
export function PastedStep({ routine, row, steps, today, isAskedAbove, ...actions }) {
  const { step, match, isTagged, isThere } = row;
  if (step.unsure && !isThere && !isAskedAbove) return <Question {...row} {...actions} />;
  const often = step.unsure ? 'Asked above' : describeOften(routine, step);
  const tag = isThere ? 'Already there' : often;
  const details = describeDetails(routine, step, steps, today);
  const product = !isThere && isTagged && match && dotted(match.name, match.brand);
  return (
    <Tappable disabled={isThere} onPress={actions.onOpen}>
      <Row gap="sm" wrap>
        <Stack gap="hair" style={styles.words}>
          <Text variant="strong">{step.title}</Text>
          {details ? <Hint>{details}</Hint> : null}
          {step.note && !step.unsure ? <Hint numberOfLines={3}>{step.note}</Hint> : null}
          {product ? (
            <Row gap="xs">
              <Icon name="flask-outline" scale="sm" />
              <Hint style={styles.product}>{product}</Hint>
            </Row>
          ) : null}
        </Stack>
        <Badge label={tag} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: size.shortLabel },
  product: { flexShrink: 1 },
});
