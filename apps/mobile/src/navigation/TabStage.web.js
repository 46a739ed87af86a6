import { useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

function createHolder() {
  const holder = document.createElement('div');
  holder.style.display = 'contents';
  return holder;
}

/** A tab that is drawn ahead of its first visit stays out of the document until then. */
export function TabStage({ isFocused, wasShown, children }) {
  const [holder] = useState(createHolder);
  const [attach] = useState(() => (stage) => void stage?.append(holder));
  return (
    <View ref={wasShown ? attach : null} style={[styles.stage, !isFocused && styles.behind]}>
      {createPortal(children, holder)}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Out of the keyboard's reach, like display: none, but its layout is kept for the way back.
  behind: { contentVisibility: 'hidden' },
});
