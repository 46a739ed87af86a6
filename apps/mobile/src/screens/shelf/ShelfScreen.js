import orderBy from 'lodash/orderBy';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/sync/OnceArrived';
import { AddButton, Button } from '../../components/common/Button';
import { CategoryFilter } from '../../components/fields/CategoryFilter';
import { Failure, Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/frame/Page';
import { Input } from '../../components/fields/TextField';
import { HistoryComing } from '../../components/history/HistoryComing';
import { ProductRow } from '../../components/shelf/ProductRow';
import { ShelfChoices } from '../../components/shelf/ShelfChoices';
import { useCategoryFilter } from '../../hooks/lists/useCategoryFilter';
import { usePast } from '../../hooks/days/usePast';
import { useProductSearch } from '../../hooks/lists/useProductSearch';
import { readLastUses } from '../../store/history/productUse';
import { selectProducts } from '../../store/selectors/records';
import { SHELF_ORDERS } from '../../text/products';

const LAST_USES = readLastUses();

export function ShelfScreen({ navigation }) {
  const products = useSelector(selectProducts);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useCategoryFilter(products);
  const matches = useProductSearch(query);
  const [status, setStatus] = useState(null);
  const [order, setOrder] = useState('name');
  const isByUse = order === 'lastUse';
  const { data, error, reload } = usePast(isByUse ? LAST_USES : null);
  const lastUses = isByUse ? data : undefined;
  const items = useMemo(() => {
    const shown = matches.filter(
      (product) =>
        (!filter || product.category === filter) && (!status || product.status === status),
    );
    return orderBy(shown, (product) => SHELF_ORDERS[order].rankOf(product, lastUses), 'desc').map(
      (product) => ({ key: product.id, product, lastUse: lastUses?.[product.id] }),
    );
  }, [filter, lastUses, matches, order, status]);
  const open = useCallback(
    (productId) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <ProductRow product={item.product} lastUse={item.lastUse} onOpen={open} />,
    [open],
  );

  function add() {
    // Otherwise a filter could hide the new product.
    setQuery('');
    setStatus(null);
    navigation.navigate('ProductEditor');
  }

  const whenEmpty =
    products.length > 0 ? (
      <Message
        icon="search-outline"
        title="No product matches"
        text="Try other words, or another category or status."
      />
    ) : (
      <Message
        icon="flask-outline"
        title="Your shelf is empty"
        text="Keep the products you use here, rate them, and tag them to steps."
      >
        <Button label="Add product" onPress={add} />
        <Button
          label="Bring in a spreadsheet"
          tone="outline"
          onPress={() => navigation.navigate('ImportShelf')}
        />
      </Message>
    );

  return (
    <ListPage
      header={
        <>
          <TabTitle title="Shelf" />
          {products.length > 0 && (
            <Input
              label="Search the shelf"
              placeholder="Search by name or brand"
              icon="search-outline"
              inputMode="search"
              autoCorrect={false}
              value={query}
              onChange={setQuery}
            />
          )}
          <CategoryFilter records={products} value={filter} onChange={setFilter} />
          {(products.length > 1 || status) && (
            <ShelfChoices {...{ status, order }} onStatus={setStatus} onOrder={setOrder} />
          )}
          {isByUse && <HistoryComing />}
          {isByUse && error && <Failure error={error} onRetry={reload} />}
        </>
      }
      items={items}
      screensAhead={2}
      renderItem={renderItem}
      footer={items.length === 0 && <OnceArrived what="products">{whenEmpty}</OnceArrived>}
      floating={<AddButton label="New product" onPress={add} />}
    />
  );
}
