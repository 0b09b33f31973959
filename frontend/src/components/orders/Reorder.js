import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { variantTitle } from '#rules/options';
import { counted } from '#rules/text';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { useAction } from '../../hooks/forms/useAction';
import { useOnline } from '../../hooks/reads/useOnline';
import { showTab } from '../../navigation/moves';
import { reorder, reorderRest } from '../../services/orders/reorder';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { Sheet, SheetSlot, useSheet } from '../sheet';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

const ownPlace = (order) => (order.centre ? `at ${order.centre.name}` : 'by courier');

function outcomeText({ line, added, reason, atOwn }, where, order) {
  const there =
    atOwn > 0 && reason === 'stock' && `${atOwn}${added ? ' more' : ''} available ${ownPlace(order)}`;
  if (added > 0)
    return `Reduced from ${line.qty} to ${added}: no more available ${where}${there ? `, but ${there}` : ''}.`;
  if (reason === 'inCart') return `Already in your cart, and there are no more ${where}.`;
  if (there) return `Out of stock ${where}, but ${there}.`;
  return `Skipped: ${{ inactive: 'no longer sold', full: 'your cart is full', stock: `none available ${where}` }[reason]}.`;
}

function Report({ order, results, rest, onClose }) {
  const navigation = useNavigation();
  const { where } = useNamedFulfilment();
  const added = results.filter((result) => result.added > 0).length;
  return (
    <Sheet
      title="Reorder"
      onClose={onClose}
      footer={<Button label="View cart" onPress={() => showTab(navigation, 'Cart')} />}
    >
      <Column>
        <Notice
          tone={added ? 'good' : 'plain'}
          message={
            added ? `Added ${counted(added, 'item')} ${where}, at today’s prices.` : 'Nothing was added.'
          }
          announce
        />
        {results
          .filter((result) => result.reason)
          .map((result) => (
            <Notice
              key={result.line.variantId}
              title={variantTitle(result.line)}
              message={outcomeText(result, where, order)}
            />
          ))}
        <Failure error={rest.error} />
        {results.some(({ reason, atOwn }) => reason === 'stock' && atOwn > 0) && (
          <Button
            kind="outline"
            wary
            label={order.centre ? `Pick up my cart at ${order.centre.name}` : 'Send my cart by courier'}
            busy={rest.busy}
            onPress={rest.run}
          />
        )}
      </Column>
    </Sheet>
  );
}

export function Reorder({ order }) {
  const online = useOnline();
  const sheet = useSheet();
  const [results, setResults] = useState([]);
  const action = useAction(async () => {
    const lines = order.lines.map((line) => ({ ...line, qty: line.orderedQty }));
    setResults(await reorder({ ...order, lines }));
    sheet.open();
  });
  const rest = useAction(async () => setResults(await reorderRest(order, results)));
  return (
    <PinnedBar>
      <Failure error={action.error} />
      {!online && <OfflineReason action="check today’s prices and stock" />}
      <Button
        label="Reorder"
        icon="repeat-outline"
        busy={action.busy}
        disabled={!online}
        onPress={action.run}
      />
      <SheetSlot sheet={sheet}>
        <Report order={order} rest={rest} results={results} onClose={sheet.close} />
      </SheetSlot>
    </PinnedBar>
  );
}
