import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { lastDayOf } from '../../forms/productForm';
import { usePast } from '../../hooks/days/usePast';
import { readProductUse } from '../../store/history/productUse';
import { selectToday } from '../../store/selectors/plan';
import { describeDay } from '../../text/history';
import { Card, SectionTitle } from '../common/Card';
import { FurtherDown } from '../frame/FurtherDown';
import { Failure } from '../common/Message';
import { Facts } from '../history/Facts';
import { HistoryComing } from '../history/HistoryComing';
import { NoteList } from '../notes/NoteList';
import { UseStrips } from './UseStrips';

/** A product's dates, its days of use and the notes of those days. `children` follow once they show. */
export function ProductUse({ product, children }) {
  const today = useSelector(selectToday);
  const [page, setPage] = useState(0);
  const { data, error, reload } = usePast(
    useMemo(() => readProductUse(product.id, page), [page, product.id]),
  );
  // Shown sooner, they would be pushed down just as the person taps them.
  if (!data && !error) return null;
  const { firstDay, lastDay, range, days, notes = [] } = data ?? {};
  const [opened, useBy] = [product.openedOn, lastDayOf(product)];
  const day = (date) => date && describeDay(date, today);

  return (
    <>
      {(opened || useBy || lastDay) && (
        <Card>
          <Facts
            facts={{
              Opened: day(opened),
              'Use by': day(useBy),
              'First used': day(firstDay),
              'Last used': day(lastDay),
            }}
          />
        </Card>
      )}
      <HistoryComing />
      {error && <Failure error={error} onRetry={reload} />}
      {lastDay && (
        <>
          <SectionTitle icon="calendar-outline" title="When you used it" />
          <UseStrips
            {...{ range, days, today }}
            category={product.category}
            hasEarlier={firstDay < range.from}
            hasLater={page > 0}
            onPage={(by) => setPage(page - by)}
          />
        </>
      )}
      <FurtherDown>
        {notes.length > 0 && (
          <>
            <SectionTitle icon="chatbox-outline" title="Your notes on those days" />
            <NoteList key={range.from} notes={notes} first={3} />
          </>
        )}
        {children}
      </FurtherDown>
    </>
  );
}
