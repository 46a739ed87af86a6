import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Message } from '../../components/common/Message';
import { Missing } from '../../components/common/Missing';
import { Screen } from '../../components/frame/Screen';
import { SwitchRow } from '../../components/fields/Switch';
import { Hint } from '../../components/common/Text';
import { ProductPicker, UNFINISHED_SEARCH } from '../../components/shelf/ProductPicker';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useGate } from '../../hooks/account/useGate';
import { replaceProduct, selectIsDoneToday } from '../../store/edits/replaceProduct';
import { selectLive, selectProductUses } from '../../store/selectors/records';
import { listed } from '../../text/words';

const titlesOf = (uses) => listed([...new Set(uses.map(({ step }) => step.title))]);

function ReplaceForm({ product, uses, onDone }) {
  const editWithUndo = useUndoableEdit();
  const gate = useGate();
  const doneToday = useSelector((state) =>
    titlesOf(uses.filter(({ step }) => selectIsDoneToday(state, step))),
  );
  const [chosen, setChosen] = useState([]);
  const [query, setQuery] = useState('');
  const [isFinished, setIsFinished] = useState(product.status === 'using');
  const [keepsToday, setKeepsToday] = useState(true);
  const [failedSaves, setFailedSaves] = useState(0);
  const error = query.trim()
    ? UNFINISHED_SEARCH
    : chosen.length === 0 && 'Choose the product that takes its place.';

  function replace() {
    if (error) return setFailedSaves(failedSaves + 1);
    const thunk = replaceProduct({ oldId: product.id, newId: chosen[0], keepsToday, isFinished });
    gate(
      () => editWithUndo(thunk, 'Replaced in every step', { isForNextScreen: true }) && onDone(),
    );
  }

  return (
    <Screen
      title="Replace a product"
      failedSaves={failedSaves}
      footer={<Button once label="Replace from today" onPress={replace} />}
    >
      <Hint centered>
        Another product takes the place of {product.name} in {titlesOf(uses)}. Past days keep the
        old one.
      </Hint>
      <Card>
        {doneToday !== '' && (
          <SwitchRow
            label="I used the old one today"
            description={`For today, it stays with ${doneToday}`}
            value={keepsToday}
            onChange={setKeepsToday}
          />
        )}
        {product.status !== 'finished' && (
          <SwitchRow
            label="Mark the old one as finished"
            value={isFinished}
            onChange={setIsFinished}
          />
        )}
        <ProductPicker
          label="Find or add the new product"
          category={product.category}
          withoutId={product.id}
          value={chosen}
          query={query}
          error={failedSaves > 0 && error}
          onQuery={setQuery}
          onChange={setChosen}
        />
      </Card>
    </Screen>
  );
}

export function ReplaceProductScreen({ navigation, route }) {
  const { productId } = route.params;
  const product = useSelector((state) => selectLive(state, 'product', { id: productId }));
  const uses = useSelector((state) => selectProductUses(state, productId));
  if (!product) return <Missing what="product" />;
  if (uses.length > 0) return <ReplaceForm {...{ product, uses }} onDone={navigation.goBack} />;
  return (
    <Screen title="Replace a product">
      <Message icon="flask-outline" title="No step uses this product" />
    </Screen>
  );
}
