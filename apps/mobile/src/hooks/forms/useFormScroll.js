import { createContext, useEffect, useMemo, useRef } from 'react';
import { size, space } from '../../../styles';

/** The `form` of the screen around a field. It is a new object after each save that errors stopped. */
export const FormContext = createContext(null);

/** Lets a form's fields scroll its screen. `failedSaves` counts the saves that its errors stopped. */
export function useFormScroll(failedSaves) {
  const scroller = useRef(null);
  const content = useRef(null);
  const shown = useRef({ top: 0, height: Infinity, contentHeight: 0 });
  const revealed = useRef(0);
  useEffect(() => {
    revealed.current = failedSaves;
  }, [failedSaves]);

  const form = useMemo(() => {
    const scrollTo = (y) => scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    return {
      hasSaveFailed: failedSaves > 0,

      /** After such a save, scrolls to the first error that calls this. */
      reveal(view) {
        if (revealed.current === failedSaves) return;
        revealed.current = failedSaves;
        view.measureLayout(content.current, (_, y) => scrollTo(y - size.revealMargin));
      },

      /** Scrolls a field that was pushed under the keyboard or the footer back above them. */
      raise: (view) =>
        view.measureLayout(content.current, (_, y, __, height) => {
          const top = y + height + space.sm - shown.current.height;
          if (top > shown.current.top) scrollTo(top);
        }),

      /** Gives `onTop` how far down the content a view begins. */
      measure: (view, onTop) => view.measureLayout(content.current, (_, y) => onTop(y)),

      /** Scrolls a little up (-1) or down (1), if the content at `y` is near that edge. Returns how far. */
      scrollToward(y, direction) {
        const { top: from, height, contentHeight } = shown.current;
        const room = direction < 0 ? y - from : from + height - y;
        if (!(room < size.touch)) return 0;
        const by = direction * Math.min(size.touch - room, space.sm);
        shown.current.top = Math.max(0, Math.min(from + by, contentHeight - height));
        scrollTo(shown.current.top);
        return shown.current.top - from;
      },
    };
  }, [failedSaves]);

  return {
    form,
    scroller,
    content,
    onLayout: ({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height),
    onContentSizeChange: (_, height) => (shown.current.contentHeight = height),
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y),
  };
}
