import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, SectionTitle } from '../../components/common/Card';
import { CategoryDisc } from '../../components/common/CategoryDisc';
import { ListRow } from '../../components/common/ListRow';
import { Missing } from '../../components/common/Missing';
import { Screen } from '../../components/frame/Screen';
import { Row, Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { ProductUse } from '../../components/shelf/ProductUse';
import { Stars } from '../../components/shelf/Rating';
import { useDeletion } from '../../hooks/useDeletion';
import { useGate } from '../../hooks/account/useGate';
import { deleteProduct } from '../../store/edits/products';
import { selectLive, selectProductUses } from '../../store/selectors/records';
import { CATEGORY, PRODUCT_STATUS, labelIn } from '../../text/labels';
import { dotted } from '../../text/words';

export function ProductDetailScreen({ navigation, route }) {
  const { productId } = route.params;
  const deleteWithUndo = useDeletion();
  const gate = useGate();
  const product = useSelector((state) => selectLive(state, 'product', { id: productId }));
  const uses = useSelector((state) => selectProductUses(state, productId));
  if (!product) return <Missing what="product" />;

  const replace = () => gate(() => navigation.navigate('ReplaceProduct', { productId }));
  const remove = () =>
    deleteWithUndo({
      what: 'product',
      name: product.name,
      effect: 'It is also untagged from your steps.',
      thunk: deleteProduct(productId),
      leave: navigation.goBack,
    });

  return (
    <Screen
      title={product.name}
      footer={
        <Row gap="sm" wrap>
          {uses.length > 0 && <Button grow label="Replace" tone="outline" onPress={replace} />}
          <Button
            grow
            label="Edit"
            onPress={() => navigation.navigate('ProductEditor', { productId })}
          />
        </Row>
      }
    >
      <Card>
        <Row>
          <CategoryDisc category={product.category} />
          <Stack grow gap="hair">
            <Text variant="strong">
              {dotted(
                labelIn(CATEGORY, product.category).label,
                labelIn(PRODUCT_STATUS, product.status).label,
              )}
            </Text>
            {product.brand ? <Hint>By {product.brand}</Hint> : null}
            <Stars rating={product.rating} scale="md" />
          </Stack>
        </Row>
        {product.notes ? <Text selectable>{product.notes}</Text> : null}
      </Card>
      <ProductUse product={product}>
        <SectionTitle icon="list-outline" title="Used in" />
        <Card flush={uses.length > 0}>
          {uses.length === 0 && <Hint>No step yet. Open a routine, and choose Tag products.</Hint>}
          {uses.map(({ routine, step }) => (
            <ListRow
              key={step.id}
              category={routine.category}
              title={step.title}
              description={routine.name}
              onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
            />
          ))}
        </Card>
        <Button label="Delete" tone="danger" onPress={remove} />
      </ProductUse>
    </Screen>
  );
}
