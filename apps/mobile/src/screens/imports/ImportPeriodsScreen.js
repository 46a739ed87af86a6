import groupBy from 'lodash/groupBy';
import { Card, SectionTitle } from '../../components/common/Card';
import { Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { ImportFlow } from '../../components/imports/ImportFlow';
import { LeftOut } from '../../components/imports/LeftOut';
import { addPeriods, previewPeriods } from '../../store/imports/periods';
import { dateWithYear, dayAndMonth } from '../../text/dates';
import { dotted, plural, unbroken } from '../../text/words';

const HELP = [
  'Export your data in drip, Clue or Flo, and choose that file. Clue sends a zip: open it first, and choose measurements.json.',
  'Your own spreadsheet works too, saved as CSV.',
];
const PASTE = { label: 'Or paste the first days', placeholder: '3 Sep 2026\n1 Oct 2026' };
const THUNKS = { previewOf: previewPeriods, add: addPeriods };

const whatIn = ({ starts }) => plural(starts.length, 'period');

function Preview({ preview }) {
  const { starts, known, future, leftOut, startsTracking, isEmpty } = preview;
  const years = Object.entries(groupBy(starts, (start) => start.slice(0, 4))).reverse();
  return (
    <>
      <SectionTitle
        icon="water-outline"
        title={isEmpty ? 'No new periods' : 'Periods that started on'}
      />
      <Card>
        {years.map(([year, dates]) => (
          <Stack key={year} gap="hair">
            <Text variant="strong">{year}</Text>
            <Text>{dotted(...dates.map((date) => unbroken(dayAndMonth(date, date))))}</Text>
          </Stack>
        ))}
        {known > 0 && <Hint>Already logged: {plural(known, 'period')}.</Hint>}
        <Hint>
          Only the first day of each period comes in. Spotting, symptoms and notes do not.
        </Hint>
        {startsTracking && !isEmpty && <Hint>This also switches cycle tracking on.</Hint>}
      </Card>
      <LeftOut
        lines={[
          ...future.map((date) => `${dateWithYear(date)}, which is still to come`),
          ...leftOut,
        ]}
      />
    </>
  );
}

export const ImportPeriodsScreen = () => (
  <ImportFlow
    title="Bring in periods"
    kind="periods"
    thunks={THUNKS}
    help={HELP}
    paste={PASTE}
    Preview={Preview}
    whatIn={whatIn}
  />
);
