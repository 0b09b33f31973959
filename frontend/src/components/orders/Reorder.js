import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { variantTitle } from '#rules/options';
import { counted } from '#rules/text';
import { useAction } from '../../hooks/useAction';
import { useNamedFulfilment } from '../../hooks/useCart';
import { useOnline } from '../../hooks/useOnline';
import { useSheet } from '../../hooks/useSheet';
import { showTab } from '../../navigation/moves';
import { reorder } from '../../services/orders';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { SheetSlot } from '../layout/SheetSlot';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

function outcomeText({ line, added, reason }, where) {
  if (added > 0) return `Reduced from ${line.qty} to ${added}: no more available ${where}.`;
  return `Skipped: ${{ inactive: 'no longer sold', full: 'your cart is full', stock: `none available ${where}` }[reason]}.`;
}

function Report({ results, onClose }) {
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
          tone={added ? 'good' : 'bad'}
          message={added ? `Added ${counted(added, 'item')} at today’s prices.` : 'Nothing could be added.'}
          announce
        />
        {results
          .filter((result) => result.reason)
          .map((result) => (
            <Notice
              key={result.line.variantId}
              title={variantTitle(result.line)}
              message={outcomeText(result, where)}
            />
          ))}
      </Column>
    </Sheet>
  );
}

export function Reorder({ order }) {
  const online = useOnline();
  const sheet = useSheet();
  const [results, setResults] = useState([]);
  const action = useAction(async () => {
    setResults(await reorder(order));
    sheet.open();
  });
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
        <Report results={results} onClose={sheet.close} />
      </SheetSlot>
    </PinnedBar>
  );
}
