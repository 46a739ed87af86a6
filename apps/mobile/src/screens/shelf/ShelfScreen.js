import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/account/OnceArrived';
import { AddButton, Button } from '../../components/common/Button';
import { CategoryFilter } from '../../components/common/CategoryFilter';
import { Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/common/Page';
import { Input } from '../../components/common/TextField';
import { ProductRow } from '../../components/shelf/ProductRow';
import { useCategoryFilter } from '../../hooks/useCategoryFilter';
import { useProductSearch } from '../../hooks/useProductSearch';
import { selectProducts } from '../../store/selectors/records';

export function ShelfScreen({ navigation }) {
  const products = useSelector(selectProducts);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useCategoryFilter(products);
  const matches = useProductSearch(query);
  const items = useMemo(
    () =>
      matches
        .filter(({ category }) => !filter || category === filter)
        .map((product) => ({ key: product.id, product })),
    [filter, matches],
  );
  const open = useCallback(
    (productId) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <ProductRow product={item.product} onOpen={open} />,
    [open],
  );

  function add() {
    // Or the new product might be filtered out of sight.
    setQuery('');
    navigation.navigate('ProductEditor');
  }

  const whenEmpty =
    products.length > 0 ? (
      <Message
        icon="search-outline"
        title="No product matches"
        text="Try other words, or another category."
      />
    ) : (
      <Message
        icon="flask-outline"
        title="Your shelf is empty"
        text="Keep the products you use here, rate them, and tag them to steps."
      >
        <Button label="Add product" onPress={add} />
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
