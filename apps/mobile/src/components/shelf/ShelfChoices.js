import { useDialog } from '../../hooks/useDialog';
import { optionsOf, PRODUCT_STATUS } from '../../text/labels';
import { SHELF_ORDERS } from '../../text/products';
import { Chip } from '../fields/Chips';
import { Row } from '../common/Stack';

const STATUSES = [{ value: null, label: 'Any status' }, ...optionsOf(PRODUCT_STATUS)];

function MenuChip({ title, icon, options, value, onChange }) {
  const ask = useDialog();
  const { label } = options.find((option) => option.value === value);

  async function choose() {
    const chosen = await ask({
      title,
      options: options.map((option) => ({
        value: option.value,
        label: option.label,
        icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
      })),
    });
    if (chosen) onChange(chosen.value);
  }

  return <Chip icon={icon} label={label} aria-label={`${title}: ${label}`} onPress={choose} />;
}

/** The shelf's filter by `status`, and its `order`. */
export function ShelfChoices({ status, order, onStatus, onOrder }) {
  return (
    <Row gap="sm" wrap>
      <MenuChip
        title="Show"
        icon="funnel-outline"
        options={STATUSES}
        value={status}
        onChange={onStatus}
      />
      <MenuChip
        title="Sort"
        icon="swap-vertical-outline"
        options={optionsOf(SHELF_ORDERS)}
        value={order}
        onChange={onOrder}
      />
    </Row>
  );
}
