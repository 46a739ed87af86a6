import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useGate } from '../../hooks/account/useGate';
import { useImport } from '../../hooks/imports/useImport';
import { dayAndMonth } from '../../text/dates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Loading, Message } from '../common/Message';
import { Screen } from '../frame/Screen';
import { Hint, Text } from '../common/Text';
import { TextField } from '../fields/TextField';
import { ImportProgress } from './ImportProgress';
import { WithIntake } from './WithIntake';

const ANY_YEAR = '2000';

function DateQuestion({ error: { message, example }, onAnswer }) {
  const dateOf = (day, month) =>
    [ANY_YEAR, month, day].map((part) => `${part}`.padStart(2, '0')).join('-');
  const name = (day, month) => dayAndMonth(dateOf(day, month), dateOf(1, 1));
  const [first, second] = example;
  return (
    <Message role="alert" icon="calendar-outline" title="Which date is this?" text={message}>
      <Button
        label={`It is ${name(first, second)}`}
        tone="outline"
        onPress={() => onAnswer(true)}
      />
      <Button
        label={`It is ${name(second, first)}`}
        tone="outline"
        onPress={() => onAnswer(false)}
      />
    </Message>
  );
}

function Source({ flow, help, paste, text, onType }) {
  return (
    <>
      <Card>
        {help.map((words) => (
          <Text key={words}>{words}</Text>
        ))}
        <Button label="Choose a file" icon="document-outline" onPress={flow.chooseFile} />
      </Card>
      {paste && (
        <Card>
          <TextField {...paste} paragraphs autoCorrect={false} value={text} onChange={onType} />
          {text.trim() !== '' && (
            <Button label="Read this" tone="outline" onPress={() => flow.readText(text)} />
          )}
        </Card>
      )}
      <Hint centered>
        It is read on this device. You see what it holds before anything is saved.
      </Hint>
    </>
  );
}

function Footer({ flow, what, isGated }) {
  const gate = useGate();
  const navigation = useNavigation();
  if (flow.progress !== null)
    return <ImportProgress label={`Adding ${what}`} part={flow.progress} />;
  if (flow.isAdded) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <>
      {!flow.preview.isEmpty && (
        <Button
          label={`Add ${what}`}
          once
          onPress={() => (isGated ? gate(flow.add) : flow.add())}
        />
      )}
      <Button label="Choose something else" tone="plain" onPress={flow.clear} />
    </>
  );
}

/**
 * The screen of an import. `help` says where the file comes from, and `paste` has the label of a
 * field for text in its place. `Preview` draws a preview, and `whatIn(preview)` names what it adds.
 */
export function ImportFlow({ title, kind, thunks, help, paste, Preview, whatIn }) {
  const flow = useImport(kind, thunks);
  const isSending = useSelector((state) => Boolean(state.sync.checkpoint.resend));
  const [text, setText] = useState('');
  const { preview, error, source } = flow;
  const what = preview && whatIn(preview);

  function content() {
    if (flow.isAdded) {
      return (
        <Message role="status" icon="checkmark-circle-outline" title={`Added ${what}`}>
          {isSending && (
            <Hint centered>
              It is on this device, and on its way to your account. You can leave this screen.
            </Hint>
          )}
          <Button label="Undo" tone="outline" busy={flow.isBusy} onPress={flow.undo} />
        </Message>
      );
    }
    if (preview) {
      return (
        <>
          {source.wasUndone && (
            <Hint centered role="status">
              Undone. You can add it again.
            </Hint>
          )}
          <Preview preview={preview} />
        </>
      );
    }
    if (flow.isBusy) return <Loading label="Reading it" />;
    return <Source flow={flow} help={help} paste={paste} text={text} onType={setText} />;
  }

  const isAsking = error?.code === 'ambiguous_dates';
  return (
    <WithIntake title={title} intake={flow.intake}>
      <Screen
        title={title}
        footer={preview && <Footer flow={flow} what={what} isGated={kind === 'export'} />}
      >
        {error && !isAsking && (
          <Message
            role="alert"
            icon="alert-circle-outline"
            title={preview ? "That didn't work" : 'Nothing was added'}
            text={error.message}
          />
        )}
        {isAsking ? <DateQuestion error={error} onAnswer={flow.sayDayFirst} /> : content()}
      </Screen>
    </WithIntake>
  );
}
