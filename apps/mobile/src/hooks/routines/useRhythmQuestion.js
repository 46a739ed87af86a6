import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { startsCopy, wouldChangeRhythm } from '../../forms/routine/copies';
import { selectToday } from '../../store/selectors/plan';
import { useDialog } from '../useDialog';

const QUESTION = {
  title: 'Where should the copy start?',
  message:
    'It repeats every few days, weeks or months. Today can be day 1 of that pattern, or the same day of it as in the original.',
  options: [
    { label: 'Start at day 1', keepsRhythm: false },
    { label: "Keep the original's rhythm", keepsRhythm: true },
  ],
};

/**
 * `withRhythm(draft, save)` calls `save({ keepsRhythm })`. It asks first if the draft switches on a
 * copy that has a pattern, and calls nothing if the person cancels.
 */
export function useRhythmQuestion() {
  const store = useStore();
  const ask = useDialog();
  return useCallback(
    async (draft, save) => {
      const today = selectToday(store.getState());
      const answer =
        startsCopy(draft) && wouldChangeRhythm(draft, today) ? await ask(QUESTION) : {};
      if (answer) save({ keepsRhythm: answer.keepsRhythm });
    },
    [ask, store],
  );
}
