import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { useGate } from '../../hooks/account/useGate';

export function ImportsScreen({ navigation }) {
  const gate = useGate();
  return (
    <Screen title="Bring it in">
      <ListCard>
        <ListRow
          icon="clipboard-outline"
          title="A routine"
          description="Paste it from a note, a post or a handout"
          onPress={() => gate(() => navigation.navigate('PasteRoutine'))}
        />
        <ListRow
          icon="water-outline"
          title="Periods"
          description="From drip, Clue, Flo, or your own list"
          onPress={() => navigation.navigate('ImportPeriods')}
        />
        <ListRow
          icon="flask-outline"
          title="Products"
          description="From a spreadsheet"
          onPress={() => navigation.navigate('ImportShelf')}
        />
        <ListRow
          icon="archive-outline"
          title="An export"
          description="A backup, or your data from another account"
          onPress={() => gate(() => navigation.navigate('ImportExport'))}
        />
      </ListCard>
      <Hint centered>Nothing is deleted or added twice, and you can undo it.</Hint>
    </Screen>
  );
}
