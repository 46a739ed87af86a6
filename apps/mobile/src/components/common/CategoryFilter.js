import { CATEGORY, optionsOf } from '../../text/labels';
import { ChipStrip, Choice } from './Chips';

const ALL = { value: null, label: 'All' };

/** The chosen category, unless the last of `records` in it has gone. */
export const categoryInUse = (records, category) =>
  records.some((record) => record.category === category) ? category : null;

/** Offers the categories that `records` have, if there is more than one. */
export function CategoryFilter({ records, value, onChange }) {
  const options = optionsOf(CATEGORY).filter((option) => categoryInUse(records, option.value));
  if (options.length < 2) return null;
  return (
    <ChipStrip>
      <Choice
        label="Filter by category"
        layout="natural"
        options={[ALL, ...options]}
        value={value}
        onChange={onChange}
      />
    </ChipStrip>
  );
}
