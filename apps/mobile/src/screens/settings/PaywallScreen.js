import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LegalLinks } from '../../components/signIn/LegalLinks';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Choice } from '../../components/fields/Chips';
import { ErrorText } from '../../components/fields/Field';
import { Failure, Loading, Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { useLoaded, useTask } from '../../hooks/useTask';
import { purchase, refreshAccount, restorePurchase } from '../../store/account';
import { selectAccess, selectAccount } from '../../store/selectors/account';
import { describeAccess } from '../../text/access';

function Plans({ plans, onSubscribed }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const { billing } = useServices();
  const task = useTask();
  const [planId, setPlanId] = useState(plans[0].id);
  const isSubscribed = useSelector((state) => selectAccess(state).status === 'active');
  const action = isSubscribed ? 'Renew with this plan' : 'Subscribe';
  const settle = (thunk, otherwise) =>
    task.run(async () => ((await dispatch(thunk)) ? onSubscribed() : notify(otherwise)));
  return (
    <Card>
      <Choice
        label="Plan"
        layout="pairs"
        options={plans.map(({ id, title, price }) => ({ value: id, label: title, detail: price }))}
        value={planId}
        onChange={setPlanId}
      />
      {isSubscribed && <Hint centered>Renewing adds to the time that you have left.</Hint>}
      <Button
        label={task.isBusy ? 'Waiting for the store…' : action}
        busy={task.isBusy}
        onPress={() => settle(purchase(planId), 'Cancelled. Nothing has changed.')}
      />
      <Button
        label="Restore purchase"
        tone="plain"
        onPress={() => settle(restorePurchase(), 'There is no subscription to restore.')}
      />
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
      {!billing.chargesMoney && (
        <Hint centered>No money is charged: this version is not connected to an app store.</Hint>
      )}
    </Card>
  );
}

export function PaywallScreen({ navigation }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const { billing } = useServices();
  const standing = useSelector((state) =>
    describeAccess(selectAccess(state), state.clock.timeZone),
  );
  const canBuy = useSelector((state) => selectAccount(state).entitlement.purchasesAvailable);
  const {
    data: plans,
    error,
    reload,
  } = useLoaded(
    useCallback(
      () => dispatch(refreshAccount()).then(() => billing.getPlans()),
      [billing, dispatch],
    ),
  );

  function finish() {
    notify('Premium is on.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Premium">
      <Message
        icon="ribbon-outline"
        title={standing}
        text="Premium lets you create, edit and share routines, and get reminders. Today, the Calendar, check-offs and all your data stay yours without it."
      />
      {error && <Failure error={error} onRetry={reload} />}
      {!error && !plans && <Loading label="Waiting for the store" />}
      {plans &&
        (canBuy ? (
          <Plans plans={plans} onSubscribed={finish} />
        ) : (
          <Message
            icon="storefront-outline"
            title="Purchases are not available"
            text="This server is not connected to a store."
          />
        ))}
      <LegalLinks />
    </Screen>
  );
}
