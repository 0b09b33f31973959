import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { CART_FULL } from '#rules/stock';
import { groupThousands } from '#rules/text';
import { useSignedIn } from '../../hooks/account/useAccount';
import { useRowInCart } from '../../hooks/catalogue/useRowInCart';
import { useUsual, useViewedLately } from '../../hooks/catalogue/useShelves';
import { sameData } from '../../utils/changes';
import { ProductRow } from '../catalogue/ProductRow';
import { List } from '../layout/List';
import { OfflineBanner } from '../layout/OfflineBanner';
import { pageStyles } from '../layout/Scroller';
import { Skeleton } from '../layout/States';
import { Sheet, SheetSlot, useSheet } from '../sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { keyOfRow, Rail, RailCard } from './Rail';

function useOpenRow() {
  const navigation = useNavigation();
  return useCallback(
    (row) => navigation.navigate('Product', { productId: row.id, variantId: row.variant?.id }),
    [navigation],
  );
}

function ViewedLately() {
  const rows = useViewedLately();
  const open = useOpenRow();
  if (rows.length === 0) return null;
  return (
    <Rail
      title="Viewed lately"
      rows={rows}
      renderItem={({ item }) => <RailCard row={item} onOpen={open} />}
    />
  );
}

function UsualAction({ row, onOpen }) {
  const navigation = useNavigation();
  const { title, offer, spoken, inCart, full, add } = useRowInCart(row);
  if (full) return <Notice message={CART_FULL} announce />;
  if (inCart > 0) {
    const label = `${groupThousands(inCart)} in cart`;
    return (
      <Button
        compact
        kind="outline"
        label={label}
        spoken={`${label}: ${title}`}
        onPress={() => navigation.navigate('Cart')}
      />
    );
  }
  if (offer === 0)
    return (
      <Button
        compact
        kind="link"
        label="Find stock"
        spoken={`Find stock of ${title}`}
        onPress={() => onOpen(row)}
      />
    );
  return <Button compact label={`Add ${groupThousands(offer)}`} spoken={spoken} onPress={add} />;
}

// Each read of stock makes every row anew, but few of them then read differently.
const UsualCard = memo(function UsualCard({ row }) {
  const open = useOpenRow();
  return (
    <RailCard row={row} onOpen={open}>
      <UsualAction row={row} onOpen={open} />
    </RailCard>
  );
}, sameData);

const renderUsual = ({ item }) => <UsualCard row={item} />;

function Usual() {
  const { rows, isPending, readTimes } = useUsual();
  const sheet = useSheet();
  const open = useOpenRow();
  if (isPending) return <Skeleton shape="rail" />;
  if (rows.length === 0) return <ViewedLately />;
  return (
    <>
      <Rail
        title="Buy again"
        action={<Button kind="link" label="View all" onPress={sheet.open} />}
        rows={rows}
        renderItem={renderUsual}
      />
      <SheetSlot sheet={sheet}>
        <Sheet title="Buy again" tall onClose={sheet.close}>
          <OfflineBanner readTimes={readTimes} />
          <List
            data={rows}
            keyExtractor={keyOfRow}
            renderItem={({ item }) => <ProductRow product={item} onOpen={open} />}
            initialNumToRender={5}
            contentContainerStyle={pageStyles.content}
          />
        </Sheet>
      </SheetSlot>
    </>
  );
}

/** The buyer's usual items. A guest, or a buyer with none yet, sees what they viewed lately. */
export const BuyAgain = memo(function BuyAgain() {
  return useSignedIn() ? <Usual /> : <ViewedLately />;
});
