import { useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { usePrinter } from '../../hooks/usePrinter';
import { selectProductNamer } from '../../store/selectors/productNames';
import { weekPage } from '../../text/print/weekPage';
import { Button } from '../common/Button';

/** Prints the week that a routine's grid shows. A row is `{ step, productIds, dates }`. */
export function PrintWeek({ routine, dates, rows }) {
  const nameProducts = useSelector(selectProductNamer);
  const printer = usePrinter();
  const notify = useNotice();

  function print() {
    const named = rows.map((row) => ({ ...row, products: nameProducts(row.productIds) }));
    printer
      .print(weekPage({ routine, dates, rows: named }))
      .catch((error) => notify(`Printing failed. ${error.message}`));
  }

  return <Button once icon="print-outline" label="Print this week" tone="plain" onPress={print} />;
}
