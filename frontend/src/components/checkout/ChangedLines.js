import { formatPrice } from '#rules/money';
import { capMessage } from '#rules/stock';
import { useNamedFulfilment, useRemoveLine } from '../../hooks/cart/useCart';
import { setQty } from '../../services/cart/cart';
import { lowerCap } from '../../services/cart/partOfCart';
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

/**
 * Each line whose stock or price has changed, by name, with what can be done about it.
 * When the order `isPart` of the cart, what comes off it stays in the cart with the rest.
 */
export function ChangedLines({ lines, isPart }) {
  const { where } = useNamedFulfilment();
  const remove = useRemoveLine();
  const takeOff = isPart ? 'Leave out' : 'Remove';
  return changedLines(lines).map((line) => (
    <Notice
      key={line.variantId}
      tone={line.problem ? 'bad' : 'caution'}
      title={line.shortTitle}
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
            onPress={() => (isPart ? lowerCap : setQty)(line.variantId, line.available)}
          />
        )}
        <Button
          kind="outline"
          compact
          label={takeOff}
          spoken={`${takeOff} ${line.title}`}
          wary
          onPress={() => (isPart ? lowerCap(line.variantId, 0) : remove(line))}
        />
      </Row>
    </Notice>
  ));
}
