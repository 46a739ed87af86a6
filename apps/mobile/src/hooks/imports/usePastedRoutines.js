import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  answersFor,
  LONGEST_PASTE,
  productMatcher,
  reviewOf,
} from '../../forms/routine/pastedRoutines';
import { firstDayFor } from '../../forms/routine/routineForm';
import { selectToday } from '../../store/selectors/plan';
import {
  selectProducts,
  selectRoutines,
  selectStepsByRoutine,
} from '../../store/selectors/records';

const NO_CHOICES = { answers: {}, untagged: [] };

/** The review of a text. What the person chose in it holds until the text changes. */
export function usePastedRoutines({ readRoutines }, typed, { isForDraft }) {
  const text = useDeferredValue(typed);
  const today = useSelector((state) =>
    isForDraft && state.draft ? firstDayFor(state.draft, selectToday(state)) : selectToday(state),
  );
  const products = useSelector(selectProducts);
  const routines = useSelector(selectRoutines);
  const steps = useSelector(selectStepsByRoutine);
  const [chosen, setChosen] = useState(NO_CHOICES);
  const choices = chosen.text === text ? chosen : NO_CHOICES;
  const productFor = useMemo(() => productMatcher(products), [products]);

  const review = useMemo(() => {
    const { answers, untagged } = choices;
    const read = readRoutines(text.length > LONGEST_PASTE ? '' : text, { today, answers });
    const stored = (isForDraft ? [] : routines).map((routine) => ({
      routine,
      steps: steps.get(routine.id) ?? [],
    }));
    return { ...read, routines: reviewOf(read.routines, { stored, productFor, untagged, today }) };
  }, [choices, isForDraft, productFor, readRoutines, routines, steps, text, today]);

  const answer = (answers, untagged = choices.untagged) =>
    setChosen({ text, answers: { ...choices.answers, ...answers }, untagged });

  return {
    ...review,
    today,
    isCurrent: text === typed,

    settle: (origin, reading) => answer(answersFor(review.routines, origin, reading)),

    change({ id }, reading, isTagged) {
      const others = choices.untagged.filter((each) => each !== id);
      answer({ [id]: reading }, isTagged ? others : [...others, id]);
    },
  };
}
