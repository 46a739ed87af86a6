import { isLive, tidyLine } from '@selfcare/records';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { newProduct, productErrors, tidyProduct } from '../../forms/productForm';
import { useEdit } from '../../hooks/useEdit';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useServices } from '../../hooks/useServices';
import { saveProduct } from '../../store/edits/products';
import { selectDistinctNames, selectProductLine } from '../../store/selectors/productNames';
import { selectByKey } from '../../store/selectors/records';
import { folded } from '../../text/search';
import { Button } from '../common/Button';
import { Choice } from '../common/Chips';
import { FoldedCard } from '../common/ListRow';
import { TextField } from '../common/TextField';

const MOST_OFFERED = 8;

/** Tags products of the shelf to a step, or adds one to the shelf on the spot. */
export function ProductsCard({ productIds, category, query, isUnfinished, onQuery, onChange }) {
  const edit = useEdit();
  const { newId } = useServices();
  const shelf = useSelector((state) => selectByKey(state, 'product'));

  const [error, setError] = useState(null);
  const matches = useProductSearch(query);
  const tagged = productIds.map((id) => shelf[id]).filter(isLive);
  const names = useSelector(selectDistinctNames);
  const summary = useSelector((state) =>
    selectProductLine(
      state,
      tagged.map(({ id }) => id),
    ),
  );
  const offered = [...new Set([...matches.slice(0, MOST_OFFERED), ...tagged])];
  const name = tidyLine(query);
  const isNamed = (product) => isLive(product) && folded(product.name) === folded(name);
  const onShelf = name !== '' && Object.values(shelf).find(isNamed);

  function tag(ids) {
    onChange([...new Set(ids)]);
    onQuery('');
    setError(null);
  }

  function tagTyped() {
    if (name === '') return;
    if (onShelf) return tag([...productIds, onShelf.id]);
    const product = tidyProduct(newProduct(newId(), { name, category }));
    const nameError = productErrors(product).name;
    setError(nameError);
    if (nameError || !edit(saveProduct(product))) return;
    tag([...productIds, product.id]);
  }

  return (
    <FoldedCard title="Products" hasError={isUnfinished} summary={summary || 'None'}>
      <TextField
        label="Find or add a product"
        icon="search-outline"
        autoCorrect={false}
        value={query}
        error={error ?? (isUnfinished && 'Add or choose this product, or clear the field.')}
        onChange={onQuery}
        onSubmitEditing={tagTyped}
      />
      {offered.length > 0 && (
        <Choice
          label="Tagged products"
          multiple
          layout="natural"
          options={offered.map((product) => ({
            value: product.id,
            label: names[product.id]?.name ?? product.name,
            detail: product.brand,
          }))}
          value={productIds}
          onChange={tag}
        />
      )}
      {name !== '' && !onShelf && (
        <Button label={`Add “${name}” to my shelf`} tone="outline" onPress={tagTyped} />
      )}
    </FoldedCard>
  );
}
