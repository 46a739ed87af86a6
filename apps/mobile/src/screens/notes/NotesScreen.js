import { useDeferredValue, useMemo, useState } from 'react';
import { Failure, Loading, Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { Input } from '../../components/fields/TextField';
import { HistoryComing } from '../../components/history/HistoryComing';
import { NoteList } from '../../components/notes/NoteList';
import { usePast } from '../../hooks/days/usePast';
import { readAllNotes } from '../../store/history/reads';
import { folded, matcherOf } from '../../text/search';

const ALL_NOTES = readAllNotes();

function Search({ notes }) {
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const texts = useMemo(() => notes.map(({ text }) => folded(text)), [notes]);
  const isMatch = matcherOf(sought);
  const found = notes.filter((_, index) => isMatch(texts[index]));
  return (
    <>
      <Input
        label="Search your notes"
        placeholder="Search your notes"
        icon="search-outline"
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {found.length > 0 ? (
        <NoteList key={sought} notes={found} first={20} />
      ) : (
        <Message icon="search-outline" title="No note matches" text="Try other words." />
      )}
    </>
  );
}

export function NotesScreen() {
  const { data: notes, error, reload } = usePast(ALL_NOTES);
  return (
    <Screen title="Your notes">
      <HistoryComing />
      {error && <Failure error={error} onRetry={reload} />}
      {!notes && !error && <Loading />}
      {notes?.length > 0 && <Search notes={notes} />}
      {notes?.length === 0 && (
        <Message
          icon="chatbox-outline"
          title="No notes yet"
          text="Add one at the end of Today, or to an earlier day in the Calendar."
        />
      )}
    </Screen>
  );
}
