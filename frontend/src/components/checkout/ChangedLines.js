import { formatPrice } from '#rules/money';
import { capMessage } from '#rules/stock';
import { useNamedFulfilment, useRemoveLine } from '../../hooks/cart/useCart';
import { setQty } from '../../services/cart/cart';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

function changeText(line, where) {
  if (line.problem === 'inactive') return 'No longer sold.';
  return [
    line.problem && `${capMessage({ available: line.available, where })}.`,
    line.wasCents !== undefined &&
      `The price was ${formatPrice(line.wasCents)} and is now ${formatPrice(line.unitCents)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const changedLines = (lines) => lines.filter((line) => line.problem || line.wasCents !== undefined);

/** Each line whose stock or price has changed, by name, with what can be done about it. */
export function ChangedLines({ lines }) {
  const { where } = useNamedFulfilment();
  const remove = useRemoveLine();
  return changedLines(lines).map((line) => (
    <Notice
      key={line.variantId}
      tone={line.problem ? 'bad' : 'caution'}
      title={line.title}
      message={changeText(line, where)}
      announce
    >
      <Row wrap>
        {line.problem === 'short' && (
          <Button
            kind="outline"
            compact
            wary
            label={`Reduce to ${line.available}`}
            onPress={() => setQty(line.variantId, line.available)}
          />
        )}
        <Button
          kind="outline"
          compact
          label="Remove"
          spoken={`Remove ${line.title}`}
          wary
          onPress={() => remove(line)}
        />
      </Row>
    </Notice>
  ));
}
