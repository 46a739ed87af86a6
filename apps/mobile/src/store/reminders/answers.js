// A tap on Done or Snooze is stored before anything else, since the account may not open just then.
// It stays stored for a while, so that the same tap is known when the system reports it again.
import { DAY_MS } from '@selfcare/records';
import { prefixOf } from '../device/accountDisk.js';
import { DIRECTORY } from '../device/directory.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { exactly, readValue, rowOf, startingWith, valueIn } from '../device/rows.js';
import { checkFromReminder } from '../edits/completions.js';
import { noticeShown } from '../slices/notice.js';
import { loadDaysOf } from './openSteps.js';

const KEPT_MS = 7 * DAY_MS;

const answersOf = (userId) => `${prefixOf(userId)}answer/`;

export const keepAnswer =
  ({ action, at, shownAt, reminder: { key, userId, steps } }) =>
  (_, __, { services: { storage, reminders }, answerQueue }) =>
    answerQueue(async () => {
      const name = `${answersOf(userId)}${key}/${action}/${shownAt}`;
      const hasData = (await readValue(storage, DIRECTORY))?.accounts?.[userId];
      if (hasData && !(await readValue(storage, name))) {
        await storage.write({ put: [rowOf(name, { action, at, key, steps })] });
      }
      // Android leaves a notification in place when one of its buttons is tapped.
      await reminders.dismiss(key);
    });

const carryOut = (answer) => async (dispatch) => {
  if (answer.action === 'snooze') {
    dispatch(noticeShown({ text: 'Snoozed' }));
    return true;
  }
  await dispatch(loadDaysOf(answer.steps));
  const undo = dispatch(checkFromReminder(answer.steps, answer.at));
  dispatch(noticeShown({ text: 'Checked from your reminder', undo }));
  return dispatch(saveOutbox());
};

/** Carries out the answers that are new. Resolves to all recent ones, earliest first. */
export const takeAnswers =
  () =>
  async (dispatch, _, { services: { storage, clock }, account: { userId, disk } }) => {
    const write = (changes) => disk.whileOpen(() => storage.write(changes));
    const rows = await disk.whileOpen(() => storage.read(startingWith(answersOf(userId))));
    const answers = rows
      .map((row) => ({ name: row.key, answer: valueIn(row) }))
      .sort((a, b) => a.answer.at - b.answer.at);
    for (const { name, answer } of answers) {
      if (answer.isCarriedOut) {
        if (answer.at < clock.now() - KEPT_MS) await write({ remove: [exactly(name)] });
      } else if (await disk.whileOpen(() => dispatch(carryOut(answer)))) {
        await write({ put: [rowOf(name, { ...answer, isCarriedOut: true })] });
      }
    }
    return answers.map(({ answer }) => answer);
  };
