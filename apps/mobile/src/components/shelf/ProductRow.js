import { memo } from 'react';
import { PRODUCT_STATUS, labelIn } from '../../text/labels';
import { dotted } from '../../text/words';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Stars } from './Rating';

export const ProductRow = memo(function ProductRow({ product, onOpen }) {
  return (
    <Card flush>
      <ListRow
        category={product.category}
        title={product.name}
        description={dotted(product.brand, labelIn(PRODUCT_STATUS, product.status).label)}
        onPress={() => onOpen(product.id)}
      >
        <Stars rating={product.rating} />
      </ListRow>
    </Card>
  );
});
