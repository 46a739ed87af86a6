import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

const groupedBy = (products, field) =>
  Object.values(groupBy(products, (product) => product[field]?.toLowerCase() ?? ''));

/**
 * By id, how to tell apart the products that share a name: `full` has the brand, as in "Cleanser
 * (Plain)". Where the brand is the same too, the `name` of each later one has a number.
 */
export function distinctNames(products) {
  const names = {};
  for (const namesakes of groupedBy(products, 'name').filter(({ length }) => length > 1)) {
    const byBrand = groupedBy(namesakes, 'brand');
    for (const twins of byBrand) {
      sortBy(twins, 'createdAt', 'id').forEach(({ id, name: plain, brand }, index) => {
        const name = index > 0 ? `${plain} #${index + 1}` : plain;
        names[id] = { name, full: brand && byBrand.length > 1 ? `${name} (${brand})` : name };
      });
    }
  }
  return names;
}
