import { StyleSheet } from 'react-native';
import { space } from '../../../styles';
import { ListRow } from './ListRow';

/** An action in a sheet. Its `description` says the result before the tap. */
export const MenuRow = (props) => <ListRow endIcon={null} style={styles.row} {...props} />;

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
