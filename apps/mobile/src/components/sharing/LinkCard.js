import { wallClockAt } from '@selfcare/planner';
import { useDispatch, useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useTask } from '../../hooks/useTask';
import { copyLink } from '../../services/input/copyLink';
import { callApi } from '../../store/account';
import { dateWithYear } from '../../text/dates';
import { Button } from '../common/Button';
import { Callout, Card } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

export function LinkCard({ share, onRevoked }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const timeZone = useSelector((state) => state.clock.timeZone);
  const task = useTask();

  const copy = () =>
    copyLink(share.url).then(
      (isCopied) => isCopied && notify('Link copied'),
      () => notify("The link couldn't be copied. Select it and copy it by hand."),
    );

  const revoke = () =>
    task.run(async () => {
      await dispatch(callApi('revokeShare', share.id));
      notify('Link revoked');
      onRevoked();
    });

  return (
    <Card>
      <Stack gap="hair">
        <Text variant="strong">{share.routineName}</Text>
        <Hint>
          As it was on {dateWithYear(wallClockAt(Date.parse(share.createdAt), timeZone).date)}
        </Hint>
      </Stack>
      <Callout>
        <Text variant="small" selectable>
          {share.url}
        </Text>
      </Callout>
      <Row gap="sm" wrap>
        <Button grow label="Copy link" onPress={copy} />
        <Button grow label="Revoke" tone="danger" busy={task.isBusy} onPress={revoke} />
      </Row>
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
    </Card>
  );
}
