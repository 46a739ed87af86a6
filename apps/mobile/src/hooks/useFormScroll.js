import { createContext, useEffect, useMemo, useRef } from 'react';
import { size, space } from '../../styles';

/** The `form` of the screen around a field. It is a new object after each refused save. */
export const FormContext = createContext(null);

/** Lets a form's fields scroll its screen. `refusals` counts the saves that it has refused. */
export function useFormScroll(refusals) {
  const scroller = useRef(null);
  const content = useRef(null);
  const shown = useRef({ top: 0, height: Infinity });
  const revealed = useRef(0);
  useEffect(() => {
    revealed.current = refusals;
  }, [refusals]);

  const form = useMemo(() => {
    const scrollTo = (y) => scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    return {
      wasRefused: refusals > 0,

      /** Scrolls to the first message that asks after a refusal. */
      reveal(view) {
        if (revealed.current === refusals) return;
        revealed.current = refusals;
        view.measureLayout(content.current, (_, y) => scrollTo(y - size.revealMargin));
      },

      /** Scrolls a field that was pushed under the keyboard or the footer back above them. */
      raise: (view) =>
        view.measureLayout(content.current, (_, y, __, height) => {
          const top = y + height + space.sm - shown.current.height;
          if (top > shown.current.top) scrollTo(top);
        }),
    };
  }, [refusals]);

  return {
    form,
    scroller,
    content,
    onLayout: ({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y),
  };
}
