import { changedFields } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CategoryCard } from '../../components/fields/CategoryCard';
import { Choice } from '../../components/fields/Chips';
import { Field } from '../../components/fields/Field';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { TextField } from '../../components/fields/TextField';
import { ProductDatesCard } from '../../components/shelf/ProductDatesCard';
import { RatingField } from '../../components/shelf/Rating';
import { hasErrors } from '../../forms/errors';
import { newProduct, productErrors, tidyProduct } from '../../forms/productForm';
import { useEdit } from '../../hooks/useEdit';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { restoreProduct, saveProduct } from '../../store/edits/products';
import { selectLive } from '../../store/selectors/records';
import { optionsOf, PRODUCT_STATUS } from '../../text/labels';

export function ProductEditorScreen({ route }) {
  const edit = useEdit();
  const notify = useNotice();
  const { newId } = useServices();
  const stored = useSelector((state) =>
    selectLive(state, 'product', { id: route.params?.productId }),
  );
  const [opened] = useState(() => stored ?? newProduct(newId()));
  const [isNew] = useState(!stored);
  const isDeleted = !isNew && !stored;
  const [typed, setTyped] = useKeptState('product', {});
  const product = { ...opened, ...typed };
  const [failedSaves, setFailedSaves] = useState(0);
  const leave = useLeaveGuard(!isEmpty(changedFields(opened, product)));
  const problems = productErrors(product);
  const errors = failedSaves > 0 ? problems : {};
  const field = (name) => ({
    value: product[name],
    onChange: (value) => setTyped({ ...typed, [name]: value }),
  });

  function save() {
    if (hasErrors(problems)) return setFailedSaves(failedSaves + 1);
    if (isDeleted && !edit(restoreProduct(product.id))) return;
    if (!edit(saveProduct(tidyProduct(product), opened))) return;
    if (isNew) notify('Added to your shelf');
    leave();
  }

  return (
    <Screen
      title={isNew ? 'New product' : 'Edit product'}
      failedSaves={failedSaves}
      footer={
        <>
          {isDeleted && <Hint centered>This product was deleted on another device.</Hint>}
          <Button label={isDeleted ? 'Restore and save' : 'Save product'} onPress={save} />
        </>
      }
    >
      <Card>
        <TextField label="Name" error={errors.name} {...field('name')} />
        <TextField label="Brand" error={errors.brand} {...field('brand')} />
      </Card>
      <CategoryCard {...field('category')} />
      <Card>
        <RatingField {...field('rating')} />
        <Field label="Status">
          <Choice
            label="Status"
            layout="pairs"
            options={optionsOf(PRODUCT_STATUS)}
            {...field('status')}
          />
        </Field>
      </Card>
      <ProductDatesCard
        {...{ product, problems, errors }}
        onChange={(dates) => setTyped({ ...typed, ...dates })}
      />
      <Card>
        <TextField label="Notes" paragraphs error={errors.notes} {...field('notes')} />
      </Card>
    </Screen>
  );
}
