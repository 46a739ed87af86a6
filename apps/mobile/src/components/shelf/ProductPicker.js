import { createSelector } from '@reduxjs/toolkit';
import { isLive, tidyLine } from '@selfcare/records';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { newProduct, productErrors, tidyProduct } from '../../forms/productForm';
import { useEdit } from '../../hooks/useEdit';
import { selectSearchIndex } from '../../hooks/lists/useProductSearch';
import { useServices } from '../../hooks/useServices';
import { saveProduct } from '../../store/edits/products';
import { selectDistinctNames } from '../../store/selectors/productNames';
import { selectByKey, selectProducts } from '../../store/selectors/records';
import { labelIn, PRODUCT_STATUS } from '../../text/labels';
import { inUseFirst, isInUse, isNamed, meantBy, suggesterOf } from '../../text/products';
import { searchProducts } from '../../text/search';
import { dotted } from '../../text/words';
import { Button } from '../common/Button';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { Input } from '../fields/TextField';

const FIRST_SHOWN = 40;
const selectSuggester = createSelector(selectProducts, suggesterOf);

/**
 * Finds products on the shelf, or adds one of this `category` on the spot. `value` is a list of ids,
 * of which there is one at most unless `multiple`. Those whose name fits the step's `title` come
 * first. When `isBrief`, the rest show only once a search finds them. `withoutId` is never offered.
 */
export function ProductPicker({ label, heading = label, value, query, error, ...props }) {
  const { title = '', category, multiple, isBrief, withoutId, onQuery, onChange } = props;
  const edit = useEdit();
  const { newId } = useServices();
  const shelf = useSelector((state) => selectByKey(state, 'product'));
  const names = useSelector(selectDistinctNames);
  const index = useSelector(selectSearchIndex);
  const suggest = useSelector(selectSuggester);
  const [problem, setProblem] = useState(null);
  const [showsAll, setShowsAll] = useState(false);

  const name = tidyLine(query);
  const matches = useMemo(
    () =>
      isBrief && !name
        ? []
        : inUseFirst(searchProducts(index, name)).filter(({ id }) => id !== withoutId),
    [index, isBrief, name, withoutId],
  );
  const suggested = useMemo(() => (name ? [] : suggest(title)), [name, suggest, title]);
  const chosen = value.map((id) => shelf[id]).filter(isLive);
  const offered = [
    ...new Set([...suggested, ...(showsAll ? matches : matches.slice(0, FIRST_SHOWN)), ...chosen]),
  ];

  function choose(ids) {
    onChange([...new Set(ids)]);
    onQuery('');
    setProblem(null);
  }
  const add = (id) => choose(multiple ? [...value, id] : [id]);

  function addToShelf() {
    const product = tidyProduct(newProduct(newId(), { name, category }));
    const nameError = productErrors(product).name;
    setProblem(nameError);
    if (!nameError && edit(saveProduct(product))) add(product.id);
  }

  function takeTyped() {
    if (name === '') return;
    const meant = meantBy(name, matches);
    if (meant) add(meant.id);
    else if (matches.length === 0) addToShelf();
    else setProblem('Several products match. Choose one, or type more.');
  }

  function type(text) {
    setProblem(null);
    onQuery(text);
  }

  const detailOf = (product) =>
    dotted(
      suggested.includes(product) && !chosen.includes(product) && 'Suggested',
      product.brand,
      !isInUse(product) && labelIn(PRODUCT_STATUS, product.status).label,
    ) || undefined;

  return (
    <>
      <Field label={heading} error={problem ?? error}>
        <Input
          label={label}
          placeholder={isBrief ? 'Find or add a product' : undefined}
          icon="search-outline"
          autoCorrect={false}
          value={query}
          error={problem ?? error}
          onChange={type}
          onSubmitEditing={takeTyped}
        />
      </Field>
      {offered.length > 0 && (
        <Choice
          label={title ? `Products of ${title}` : 'Products'}
          multiple={multiple}
          layout="natural"
          options={offered.map((product) => ({
            value: product.id,
            label: names[product.id]?.name ?? product.name,
            detail: detailOf(product),
            icon: chosen.includes(product) ? 'checkmark' : undefined,
          }))}
          value={multiple ? value : value[0]}
          onChange={multiple ? choose : add}
        />
      )}
      {!showsAll && matches.length > FIRST_SHOWN && (
        <Button label="Show all products" tone="plain" onPress={() => setShowsAll(true)} />
      )}
      {name !== '' && !matches.some((product) => isNamed(product, name)) && (
        <Button label={`Add “${name}” to my shelf`} tone="outline" onPress={addToShelf} />
      )}
    </>
  );
}

export const UNFINISHED_SEARCH = 'Add or choose this product, or clear the field.';
