import { StyleSheet, View } from 'react-native';

// A browser skips hidden content until something measures it, and then keeps its layout.
const layOutAhead = (view) => void view?.firstChild?.getBoundingClientRect();

export const Offstage = ({ isShown, children }) => (
  <View ref={layOutAhead} style={!isShown && styles.unseen}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: '100%', contentVisibility: 'hidden' },
});
