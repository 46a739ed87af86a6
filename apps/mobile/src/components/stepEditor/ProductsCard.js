import { useSelector } from 'react-redux';
import { selectProductLine } from '../../store/selectors/productNames';
import { selectLive } from '../../store/selectors/records';
import { FoldedCard } from '../common/ListRow';
import { ProductPicker, UNFINISHED_SEARCH } from '../shelf/ProductPicker';

/** Tags products of the shelf to a step, or adds one to the shelf on the spot. */
export function ProductsCard({ productIds, isUnfinished, ...props }) {
  const summary = useSelector((state) =>
    selectProductLine(
      state,
      productIds.filter((id) => selectLive(state, 'product', { id })),
    ),
  );
  return (
    <FoldedCard title="Products" hasError={isUnfinished} summary={summary || 'None'}>
      <ProductPicker
        label="Find or add a product"
        multiple
        value={productIds}
        error={isUnfinished && UNFINISHED_SEARCH}
        {...props}
      />
    </FoldedCard>
  );
}
