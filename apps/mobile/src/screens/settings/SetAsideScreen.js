import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { useConfirm } from '../../hooks/useDialog';
import { selectOutbox } from '../../store/selectors/account';
import { changesReplaced } from '../../store/slices/outbox';

const KINDS = {
  routine: 'A routine',
  step: 'A step',
  product: 'A product',
  stepProduct: 'A product tag',
  completion: 'A check-off',
  addition: 'An added time',
  dayNote: 'A note',
  move: 'A skip or a move',
  preferences: 'A setting',
  importUndoing: 'An undone import',
  edit: 'The history of a routine',
};

const nameOf = ({ type, record }) => record.name ?? record.title ?? KINDS[type] ?? 'Cycle data';

export function SetAsideScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { rejected } = useSelector(selectOutbox);
  const changes = rejected.map(({ change }) => change);

  async function discard() {
    const question = {
      title: 'Discard these changes?',
      message: "They exist only on this device. This can't be undone.",
      action: 'Discard for good',
    };
    if (await confirm(question)) dispatch(changesReplaced({ dropped: changes }));
  }

  return (
    <Screen title="Changes set aside">
      {rejected.length === 0 ? (
        <Message icon="cloud-done-outline" title="Nothing is set aside" />
      ) : (
        <>
          <Message
            icon="file-tray-outline"
            title="The server turned these down"
            text="They are kept on this device and in your export, but your other devices don't have them. If a limit is the reason, delete what you no longer need, then send them again. If that does not help, export your data and tell whoever runs this server."
          />
          <Card flush>
            {rejected.map(({ change, rejection }, index) => (
              <ListRow key={index} title={nameOf(change)} description={rejection} />
            ))}
          </Card>
          <Button
            label="Send them again"
            onPress={() => dispatch(changesReplaced({ added: changes }))}
          />
          <Button label="Discard them" tone="danger" onPress={discard} />
        </>
      )}
    </Screen>
  );
}
