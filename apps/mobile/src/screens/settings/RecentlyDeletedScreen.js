import { PURGE_AFTER_DAYS } from '@selfcare/records';
import { useSelector } from 'react-redux';
import { DeletedList } from '../../components/account/DeletedList';
import { Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { restoreProduct } from '../../store/edits/products';
import { restoreRoutine } from '../../store/edits/routines';
import { selectDeletedProducts, selectDeletedRoutines } from '../../store/selectors/deleted';

const KEPT = `Deleted routines and products stay here for ${PURGE_AFTER_DAYS} days, and are then erased.`;

export function RecentlyDeletedScreen() {
  const routines = useSelector(selectDeletedRoutines);
  const products = useSelector(selectDeletedProducts);
  return (
    <Screen title="Recently deleted">
      {routines.length + products.length === 0 ? (
        <Message icon="trash-outline" title="Nothing was deleted recently" text={KEPT} />
      ) : (
        <Hint centered>{KEPT} Restoring one brings back its whole past.</Hint>
      )}
      <DeletedList
        icon="list-outline"
        title="Routines"
        records={routines}
        restore={restoreRoutine}
      />
      <DeletedList
        icon="flask-outline"
        title="Products"
        records={products}
        restore={restoreProduct}
      />
    </Screen>
  );
}
