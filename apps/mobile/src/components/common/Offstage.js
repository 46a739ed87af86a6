import { StyleSheet, View } from 'react-native';

/** Keeps what it holds drawn, and out of sight until `isShown`. */
export const Offstage = ({ isShown, children }) => (
  <View style={!isShown && styles.unseen}>{children}</View>
);

const styles = StyleSheet.create({ unseen: { display: 'none' } });
