import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/selectors/plan';
import { fullDate } from '../../text/dates';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { ListRow } from '../common/ListRow';

const MORE_SHOWN = 30;

/** Takes `{ date, text }`s, and shows the `first` few until more are asked for. */
export function NoteList({ notes, first }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const [count, setCount] = useState(first);
  return (
    <>
      <Card flush>
        {notes.slice(0, count).map(({ date, text }, index) => (
          <Fragment key={date}>
            {index > 0 && <Divider />}
            <ListRow
              title={fullDate(date, today)}
              description={text}
              onPress={() => navigation.navigate('Note', { date })}
            />
          </Fragment>
        ))}
      </Card>
      {notes.length > count && (
        <Button
          label="Show earlier notes"
          tone="plain"
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </>
  );
}
