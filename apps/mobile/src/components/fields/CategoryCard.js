import { CATEGORY, optionsOf, labelIn } from '../../text/labels';
import { Choice } from './Chips';
import { FoldedCard } from '../common/ListRow';

export function CategoryCard({ value, onChange }) {
  return (
    <FoldedCard category={value} title="Category" summary={labelIn(CATEGORY, value).label}>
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
