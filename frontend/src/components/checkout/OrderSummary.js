import { memo } from 'react';
import { useSettled } from '../../hooks/ui/useSettled';
import { sameData } from '../../utils/changes';
import { LineSummary } from '../cart/LineSummary';
import { Totals } from '../cart/Totals';
import { Card } from '../ui/Card';

const shownOf = ({ lines, totals }) => [
  totals,
  lines.map(({ title, sku, imageUrl, qty, unitCents }) => [title, sku, imageUrl, qty, unitCents]),
];

/** The items and their sums. They are below the fold, so they are drawn after the form, and not again as it is typed in. */
export const OrderSummary = memo(
  function OrderSummary({ lines, totals }) {
    if (!useSettled(true)) return null;
    return (
      <>
        <Card title="Items">
          {lines.map((line) => (
            <LineSummary key={line.variantId} line={line} withQty brief />
          ))}
        </Card>
        {totals && <Totals totals={totals} />}
      </>
    );
  },
  (before, after) => sameData(shownOf(before), shownOf(after)),
);
