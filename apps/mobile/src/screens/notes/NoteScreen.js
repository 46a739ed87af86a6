import { isCalendarDate } from '@selfcare/planner';
import { tidyParagraphs } from '@selfcare/records';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Failure, Loading, Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { TextField } from '../../components/fields/TextField';
import { recordErrors } from '../../forms/recordErrors';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLoadedDays } from '../../hooks/days/useLoadedDays';
import { useServices } from '../../hooks/useServices';
import { saveDayNote } from '../../store/edits/dayNotes';
import { selectNotesOn, textOf } from '../../store/selectors/dayNotes';
import { selectAreDaysLoaded } from '../../store/selectors/days';
import { selectToday } from '../../store/selectors/plan';
import { fullDate } from '../../text/dates';

function NoteForm({ date, notes }) {
  const editWithUndo = useUndoableEdit();
  const { newId } = useServices();
  const today = useSelector(selectToday);
  // Once the person types, the form keeps to the notes that it showed then.
  const [draft, setDraft] = useKeptState('note', null);
  const { opened, typed } = draft ?? { opened: notes, typed: textOf(notes) };
  const text = tidyParagraphs(typed);
  const isChanged = text !== tidyParagraphs(textOf(opened));
  const leave = useLeaveGuard(isChanged);
  const [failedSaves, setFailedSaves] = useState(0);
  const [anyId] = useState(newId);
  const error = text && recordErrors('dayNote', { id: anyId, date, text }).text;

  function store(words) {
    const thunk = saveDayNote({ date, text: words, opened });
    const notice = words ? 'Note saved' : 'Deleted the note';
    if (editWithUndo(thunk, notice, { isForNextScreen: true })) leave();
  }

  function save() {
    if (!isChanged) return leave();
    return error ? setFailedSaves(failedSaves + 1) : store(text);
  }

  return (
    <Screen
      title="Note"
      failedSaves={failedSaves}
      footer={<Button once label="Save note" onPress={save} />}
    >
      <Card>
        <TextField
          label={fullDate(date, today)}
          placeholder="How your skin felt, how you slept, a side effect"
          paragraphs
          autoFocus={opened.length === 0}
          hint={
            opened.length > 1
              ? 'This day was written about on more than one device. Each text is here.'
              : 'A note is never part of a shared link or a notification.'
          }
          value={typed}
          error={error}
          onChange={(value) => setDraft({ opened, typed: value })}
        />
      </Card>
      {opened.length > 0 && (
        <Button once label="Delete note" tone="danger" onPress={() => store('')} />
      )}
    </Screen>
  );
}

function NoteOfDay({ date }) {
  const { error, reload } = useLoadedDays(date, date);
  const isLoaded = useSelector((state) => selectAreDaysLoaded(state, { from: date, to: date }));
  const notes = useSelector((state) => selectNotesOn(state, date));
  if (isLoaded) return <NoteForm date={date} notes={notes} />;
  return (
    <Screen title="Note">{error ? <Failure error={error} onRetry={reload} /> : <Loading />}</Screen>
  );
}

export function NoteScreen({ route }) {
  const { date } = route.params;
  if (isCalendarDate(date)) return <NoteOfDay key={date} date={date} />;
  return (
    <Screen title="Note">
      <Message
        icon="calendar-outline"
        title="There is no such day"
        text="Pick one in the Calendar."
      />
    </Screen>
  );
}
