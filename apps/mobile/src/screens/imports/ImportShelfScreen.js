import { Card, SectionTitle } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Hint } from '../../components/common/Text';
import { ImportFlow } from '../../components/imports/ImportFlow';
import { LeftOut } from '../../components/imports/LeftOut';
import { addShelf, previewShelf } from '../../store/imports/shelf';
import { dateWithYear } from '../../text/dates';
import { PRODUCT_STATUS } from '../../text/labels';
import { dotted, plural } from '../../text/words';

const HELP = [
  'Save your spreadsheet as CSV, and choose that file. It needs a column called Name or Product.',
  'Brand, Category, Rating, Status, Opened and Notes are read too. Any other column goes into the notes.',
];
const PASTE = { label: 'Or paste the cells, with their headings' };
const THUNKS = { previewOf: previewShelf, add: addShelf };
const MOST_SHOWN = 100;

const whatIn = ({ products }) => plural(products.length, 'product');

const describe = ({ brand, status, rating, openedOn }) =>
  dotted(
    brand,
    PRODUCT_STATUS[status].label,
    rating && plural(rating, 'star'),
    openedOn && `Opened ${dateWithYear(openedOn)}`,
  );

function Preview({ preview: { products, known, leftOut, isEmpty } }) {
  return (
    <>
      <SectionTitle
        icon="flask-outline"
        title={isEmpty ? 'No new products' : 'New on your shelf'}
      />
      {!isEmpty && (
        <Card flush>
          {products.slice(0, MOST_SHOWN).map((product, i) => (
            <ListRow
              key={i}
              category={product.category}
              title={product.name}
              description={describe(product)}
            />
          ))}
        </Card>
      )}
      {products.length > MOST_SHOWN && (
        <Hint centered>and {products.length - MOST_SHOWN} more</Hint>
      )}
      {known > 0 && (
        <Hint centered>Already there, and not changed: {plural(known, 'product')}.</Hint>
      )}
      <LeftOut lines={leftOut} hint="These rows name no product." />
    </>
  );
}

export const ImportShelfScreen = () => (
  <ImportFlow
    title="Bring in products"
    kind="shelf"
    thunks={THUNKS}
    help={HELP}
    paste={PASTE}
    Preview={Preview}
    whatIn={whatIn}
  />
);
