import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectDistinctNames } from '../../store/selectors/productNames';
import { PRODUCT_STATUS, labelIn } from '../../text/labels';
import { dotted } from '../../text/words';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Stars } from './Rating';

export const ProductRow = memo(function ProductRow({ product, onOpen }) {
  const name = useSelector((state) => selectDistinctNames(state)[product.id]?.name);
  return (
    <Card flush>
      <ListRow
        category={product.category}
        title={name ?? product.name}
        description={dotted(product.brand, labelIn(PRODUCT_STATUS, product.status).label)}
        onPress={() => onOpen(product.id)}
      >
        <Stars rating={product.rating} />
      </ListRow>
    </Card>
  );
});
