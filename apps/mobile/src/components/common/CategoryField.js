import { CATEGORY, optionsOf } from '../../text/labels';
import { Choice } from './Chips';
import { Field } from './Field';

export function CategoryField(props) {
  return (
    <Field label="Category">
      <Choice label="Category" options={optionsOf(CATEGORY)} {...props} />
    </Field>
  );
}
