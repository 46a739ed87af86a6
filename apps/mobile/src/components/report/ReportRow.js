import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common/ListRow';

/** Leads to the report of all routines, or of one. */
export function ReportRow({ routineId }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="document-text-outline"
      title="Report"
      description="Print or save what you did, such as for a doctor"
      onPress={() => navigation.navigate('Report', routineId && { routineId })}
    />
  );
}
