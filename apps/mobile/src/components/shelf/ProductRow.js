import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectDistinctNames } from '../../store/selectors/productNames';
import { selectToday } from '../../store/selectors/plan';
import { nearDay } from '../../text/dates';
import { PRODUCT_STATUS, labelIn } from '../../text/labels';
import { describeNearUseBy } from '../../text/products';
import { dotted } from '../../text/words';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Hint } from '../common/Text';
import { Stars } from './Rating';

export const ProductRow = memo(function ProductRow({ product, lastUse, onOpen }) {
  const name = useSelector((state) => selectDistinctNames(state)[product.id]?.name);
  const today = useSelector(selectToday);
  const dates = dotted(
    lastUse && `Last used ${nearDay(lastUse, today)}`,
    describeNearUseBy(product, today),
  );
  return (
    <Card flush>
      <ListRow
        category={product.category}
        title={name ?? product.name}
        description={dotted(product.brand, labelIn(PRODUCT_STATUS, product.status).label)}
        onPress={() => onOpen(product.id)}
      >
        {dates ? <Hint>{dates}</Hint> : null}
        <Stars rating={product.rating} />
      </ListRow>
    </Card>
  );
});
