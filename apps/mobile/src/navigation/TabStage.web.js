import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

function createHolder() {
  const holder = document.createElement('div');
  holder.style.display = 'contents';
  return holder;
}

const attach = (stage, holder) => holder.parentNode === stage || stage.append(holder);

/** A tab that is drawn ahead stays out of the document until a finger comes down on its button. */
export function TabStage({ isFocused, children }) {
  const navigation = useNavigation();
  const stage = useRef(null);
  const [holder] = useState(createHolder);

  useLayoutEffect(() => {
    if (isFocused) attach(stage.current, holder);
  }, [holder, isFocused]);
  useEffect(
    () =>
      navigation.addListener('tabTouch', () => {
        attach(stage.current, holder);
        // Measuring has the browser lay it out now, before the finger lifts.
        holder.firstChild?.getBoundingClientRect();
      }),
    [holder, navigation],
  );

  return (
    <View ref={stage} style={[styles.stage, !isFocused && styles.behind]}>
      {createPortal(children, holder)}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Out of the keyboard's reach, like display: none, but its layout is kept for the way back.
  behind: { contentVisibility: 'hidden' },
});
