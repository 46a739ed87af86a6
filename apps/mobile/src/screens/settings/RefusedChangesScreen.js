import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Message } from '../../components/common/Message';
import { Screen } from '../../components/common/Screen';
import { useConfirm } from '../../hooks/useDialog';
import { selectOutbox } from '../../store/selectors/account';
import { changesDropped, refusalsCleared } from '../../store/slices/outbox';

const KINDS = {
  routine: 'A routine',
  step: 'A step',
  product: 'A product',
  stepProduct: 'A product tag',
  completion: 'A check-off',
  version: 'The history of a routine',
};

const nameOf = ({ type, record }) => record.name ?? record.title ?? KINDS[type] ?? 'Cycle data';

export function RefusedChangesScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { refused } = useSelector(selectOutbox);

  async function discard() {
    const question = {
      title: 'Discard these changes?',
      message: "They exist only on this device. This can't be undone.",
      action: 'Discard for good',
    };
    if (await confirm(question)) dispatch(changesDropped(refused.map(({ change }) => change)));
  }

  return (
    <Screen title="Changes set aside">
      {refused.length === 0 ? (
        <Message icon="cloud-done-outline" title="Nothing is set aside" />
      ) : (
        <>
          <Message
            icon="file-tray-outline"
            title="The server turned these down"
            text="They are kept on this device and in your export, but your other devices don't have them."
          />
          <Card flush>
            {refused.map(({ change, message }, index) => (
              <ListRow key={index} title={nameOf(change)} description={message} />
            ))}
          </Card>
          <Button label="Send them again" onPress={() => dispatch(refusalsCleared())} />
          <Button label="Discard them" tone="danger" onPress={discard} />
        </>
      )}
    </Screen>
  );
}
