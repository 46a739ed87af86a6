import { CATEGORY, optionsOf } from '../../text/labels';
import { ChipStrip, Choice } from './Chips';

const ALL = { value: null, label: 'All' };

/** Offers the categories that `records` have, if there is more than one. */
export function CategoryFilter({ records, value, onChange }) {
  const options = optionsOf(CATEGORY).filter((option) =>
    records.some(({ category }) => category === option.value),
  );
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
