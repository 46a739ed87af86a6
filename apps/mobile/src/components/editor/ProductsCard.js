import { isLive, tidyLine } from '@selfcare/records';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { newProduct, productErrors, tidyProduct } from '../../forms/productForm';
import { useEdit } from '../../hooks/useEdit';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useServices } from '../../hooks/useServices';
import { saveProduct } from '../../store/edits/products';
import { selectBucket } from '../../store/selectors/records';
import { folded } from '../../text/search';
import { Button } from '../common/Button';
import { Choice } from '../common/Chips';
import { FoldedCard } from '../common/ListRow';
import { TextField } from '../common/TextField';

const MOST_OFFERED = 8;

/** Tags products of the shelf to a step, or adds one to the shelf on the spot. */
export function ProductsCard({ productIds, category, onChange }) {
  const edit = useEdit();
  const { newId } = useServices();
  const shelf = useSelector((state) => selectBucket(state, 'product'));
  const [query, setQuery] = useState('');
  const [error, setError] = useState(null);
  const matches = useProductSearch(query);
  const tagged = productIds.map((id) => shelf[id]).filter(isLive);
  const offered = [...new Set([...matches.slice(0, MOST_OFFERED), ...tagged])];
  const name = tidyLine(query);
  const isOnShelf = matches.some((product) => folded(product.name) === folded(name));

  function addToShelf() {
    const product = tidyProduct(newProduct(newId(), { name, category }));
    const nameError = productErrors(product).name;
    setError(nameError);
    if (nameError || !edit(saveProduct(product))) return;
    onChange([...productIds, product.id]);
    setQuery('');
  }

  return (
    <FoldedCard
      title="Products"
      summary={tagged.map((product) => product.name).join(', ') || 'None'}
    >
      <TextField
        label="Find or add a product"
        icon="search-outline"
        autoCorrect={false}
        value={query}
        error={error}
        onChange={setQuery}
      />
      {offered.length > 0 && (
        <Choice
          label="Tagged products"
          multiple
          layout="natural"
          options={offered.map((product) => ({
            value: product.id,
            label: product.name,
            detail: product.brand,
          }))}
          value={productIds}
          onChange={onChange}
        />
      )}
      {name !== '' && !isOnShelf && (
        <Button label={`Add “${name}” to my shelf`} tone="outline" onPress={addToShelf} />
      )}
    </FoldedCard>
  );
}
