import { Card, SectionTitle } from '../../components/common/Card';
import { Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { ImportFlow } from '../../components/imports/ImportFlow';
import { addExport, previewExport } from '../../store/imports/exports';
import { dateWithYear } from '../../text/dates';
import { describeCounts } from '../../text/imports';
import { capitalized, listed, plural } from '../../text/words';

const HELP = [
  'Choose a file made with “Export my data”, in this account or another, on any server.',
  'Routines, products, periods and past days come in. Your email, subscription and shared links do not.',
];
const THUNKS = { previewOf: previewExport, add: addExport };
const MOST_NAMES = 12;

function Part({ title, changes, hint }) {
  const counts = describeCounts(changes);
  if (counts.length === 0) return null;
  const names = changes.filter(({ type }) => type === 'routine').map(({ record }) => record.name);
  const shown = names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), 'more'] : names;
  return (
    <Card gap="sm">
      <Text variant="strong" level={3}>
        {title}
      </Text>
      <Stack gap="hair">
        {counts.map((count) => (
          <Text key={count}>{capitalized(count)}</Text>
        ))}
      </Stack>
      {names.length > 0 && <Hint>{listed(shown)}</Hint>}
      {hint && <Hint>{hint}</Hint>}
    </Card>
  );
}

function Preview({ preview: { file, added, updated, deleted, isEmpty } }) {
  return (
    <>
      <SectionTitle
        icon="archive-outline"
        title={`Export of ${dateWithYear(new Date(file.exportedAt).toISOString().slice(0, 10))}`}
      />
      {isEmpty && (
        <Card>
          <Text>It has nothing to add to your account.</Text>
        </Card>
      )}
      <Part title="It adds" changes={added} />
      <Part
        title="It has later changes to"
        changes={updated}
        hint="Whatever you changed after that stays as it is."
      />
      <Part
        title="Left out"
        changes={deleted}
        hint="You deleted or erased these here, and they stay deleted."
      />
      {file.unreadable > 0 && (
        <Hint centered>
          Left out because it is damaged, or needs a newer app: {plural(file.unreadable, 'record')}.
        </Hint>
      )}
    </>
  );
}

export const ImportExportScreen = () => (
  <ImportFlow
    title="Bring in an export"
    kind="export"
    thunks={THUNKS}
    help={HELP}
    Preview={Preview}
    whatIn={() => 'this export'}
  />
);
