import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { rowsIn } from '../../forms/routine/pastedRoutines';
import { SLOT } from '../../text/labels';
import { dotted } from '../../text/words';
import { Card, Divider, SectionTitle } from '../common/Card';
import { CategoryDisc } from '../common/CategoryDisc';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { LeftOut } from './LeftOut';
import { PastedStep } from './PastedStep';
import { PastedStepSheet } from './PastedStepSheet';

/** The rows that ask: one for each line or heading that was unclear. */
export const questionsIn = (routines) =>
  uniqBy(
    rowsIn(routines).filter(({ step, isThere }) => step.unsure && !isThere),
    ({ origin }) => origin.questionId,
  );

function Heading({ routine, joins }) {
  const slot = SLOT[routine.timeSlot].label;
  const about = dotted(!routine.name.startsWith(slot) && slot, joins && 'You have this routine');
  return (
    <Row>
      <CategoryDisc category={joins?.category ?? routine.category} small />
      <Stack gap="none" grow>
        <Text variant="strong" level={3}>
          {routine.name}
        </Text>
        {about ? <Hint>{about}</Hint> : null}
      </Stack>
    </Row>
  );
}

/** What was read and what was left out. After `failedAdds`, the first open question says so. */
export function RoutineReview({ review, failedAdds }) {
  const { routines, leftOut, today } = review;
  const [opened, setOpened] = useState(null);
  const questions = questionsIn(routines);
  return (
    <>
      {routines.length > 0 && (
        <SectionTitle icon="checkmark-done-outline" title="Check what we read" />
      )}
      {routines.map(({ routine, rows, joins }, place) => {
        const steps = rows.map(({ step }) => step);
        return (
          <Card key={place} gap="sm">
            <Heading routine={routine} joins={joins} />
            <Divider />
            {rows.map((row, i) => (
              <PastedStep
                key={i}
                routine={routine}
                row={row}
                steps={steps}
                today={today}
                isAskedAbove={!questions.includes(row)}
                needsAnswer={failedAdds > 0 && row === questions[0]}
                onSettle={review.settle}
                onOpen={() => setOpened({ routine, row })}
              />
            ))}
          </Card>
        );
      })}
      {routines.length > 0 && <Hint centered>Tap a step to change when it is due.</Hint>}
      <LeftOut
        lines={leftOut}
        hint="To make one of these a step, write just its name on a line that starts with a dash."
      />
      {opened && (
        <PastedStepSheet
          {...opened}
          today={today}
          onChange={review.change}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
