import { CATEGORY, optionsOf } from '../../text/labels';
import { Choice } from './Chips';
import { FoldedCard } from './ListRow';

export function CategoryCard({ value, onChange }) {
  return (
    <FoldedCard icon={CATEGORY[value].icon} title="Category" summary={CATEGORY[value].label}>
      <Choice
        label="Category"
        layout="pairs"
        options={optionsOf(CATEGORY)}
        value={value}
        onChange={onChange}
      />
    </FoldedCard>
  );
}
