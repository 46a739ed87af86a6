import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, SectionTitle } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Missing } from '../../components/common/Missing';
import { Screen } from '../../components/common/Screen';
import { Hint, Text } from '../../components/common/Text';
import { Stars } from '../../components/shelf/Rating';
import { useDeletion } from '../../hooks/useDeletion';
import { deleteProduct } from '../../store/edits/products';
import { selectLive, selectProductUses } from '../../store/selectors/records';
import { CATEGORY, PRODUCT_STATUS, labelIn } from '../../text/labels';
import { dotted } from '../../text/words';

export function ProductDetailScreen({ navigation, route }) {
  const { productId } = route.params;
  const deleteWithUndo = useDeletion();
  const product = useSelector((state) => selectLive(state, 'product', { id: productId }));
  const uses = useSelector((state) => selectProductUses(state, productId));
  if (!product) return <Missing what="product" />;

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
        <Button label="Edit" onPress={() => navigation.navigate('ProductEditor', { productId })} />
      }
    >
      <Card gap="sm">
        <Text variant="strong">
          {dotted(
            labelIn(CATEGORY, product.category).label,
            labelIn(PRODUCT_STATUS, product.status).label,
          )}
        </Text>
        {product.brand ? <Hint>By {product.brand}</Hint> : null}
        <Stars rating={product.rating} scale="md" />
        {product.notes ? <Text selectable>{product.notes}</Text> : null}
      </Card>
      <SectionTitle icon="list-outline" title="Used in" />
      <Card flush={uses.length > 0}>
        {uses.length === 0 && <Hint>No step yet. Tag it under Products when you edit a step.</Hint>}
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
    </Screen>
  );
}
