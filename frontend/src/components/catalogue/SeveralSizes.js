import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '#rules/money';
import { variantTitle } from '#rules/options';
import { groupThousands } from '#rules/text';
import { SPACE } from '../../constants/theme';
import { useSizeSet } from '../../hooks/catalogue/useSizeSet';
import { showTab } from '../../navigation/moves';
import { CentreSheet } from '../centres/CentreSheet';
import { OfflineBanner } from '../layout/OfflineBanner';
import { Scroller } from '../layout/Scroller';
import { Sheet, SheetSlot, useSheet, useSheetSettled } from '../sheet';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OptionPicker } from './OptionPicker';
import { SizeRow } from './SizeRow';

const FIRST_ROWS = 8;

function SizesSheet({ product, sizeName, buying, set, onCheckCentres, onViewCart, onClose }) {
  const [differs, setDiffers] = useState(false);
  const rows = useSheetSettled() ? set.rows : set.rows.slice(0, FIRST_ROWS);
  const pricesVary = new Set(set.rows.map(({ variant }) => variant.priceCents)).size > 1;
  const action = set.count > 0 ? `Add ${groupThousands(set.count)} to cart` : 'Enter your quantities';
  const blocked = set.count === 0 || differs || Boolean(set.warning);
  const addThen = (next) => () => {
    set.add();
    onClose();
    next?.();
  };
  const footer = (
    <Column gap="xs" style={styles.footer}>
      {set.warning && <Notice message={set.warning} announce />}
      <Button
        label={set.count > 0 ? `${action} · ${formatPrice(set.priceCents)}` : action}
        spoken={action}
        disabled={blocked}
        onPress={addThen()}
      />
      <Button kind="link" label="Add and view cart" disabled={blocked} onPress={addThen(onViewCart)} />
    </Column>
  );
  return (
    <Sheet title="Several sizes" tall footer={footer} onClose={onClose}>
      <OfflineBanner readTimes={rows.map(({ levels }) => levels.readAt)} />
      <Scroller bare>
        <Column gap={null} style={styles.content}>
          <OptionPicker
            inline
            product={product}
            names={Object.keys(set.choice)}
            choice={set.choice}
            stockOf={buying.stockOf}
            onChoose={set.choose}
          />
          <Row spread wrap>
            <Text kind="label" tone="muted">
              Stock {buying.fulfilment.where}
            </Text>
            <Button
              kind="link"
              icon="storefront-outline"
              label="Who has these?"
              disabled={set.needs.length === 0}
              onPress={onCheckCentres}
            />
          </Row>
          <RowsCard>
            {rows.map(({ variant, levels: _, ...row }) => (
              <SizeRow
                key={row.size}
                {...row}
                sizeName={sizeName}
                priceCents={pricesVary ? variant.priceCents : undefined}
                onAsk={set.ask}
                onDiffer={setDiffers}
              />
            ))}
          </RowsCard>
        </Column>
      </Scroller>
    </Sheet>
  );
}

function Wanted({ product, set }) {
  const counting = set.rows.some(({ asked, inCart }) => asked > 0 && inCart > 0);
  return (
    <Column gap={null}>
      <Text kind="strong">{variantTitle({ name: product.name, options: set.choice })}</Text>
      <Text kind="note" tone="muted">
        {set.needs.map(({ qty, title }) => `${groupThousands(qty)} × ${title}`).join(', ')}
        {counting && ', counting your cart'}
      </Text>
    </Column>
  );
}

/** The link to a row for each size, and to the centres that have the whole set. Closing either loses no typing. */
export function SeveralSizes({ product, sizeName, buying, onRefresh }) {
  const navigation = useNavigation();
  const set = useSizeSet(product, sizeName, buying);
  const [sizes, centres] = [useSheet(), useSheet()];
  const swap = (from, to) => () => {
    from.close();
    to.open();
  };
  return (
    <>
      <Button kind="link" icon="layers-outline" label="Several sizes" onPress={sizes.open} />
      <SheetSlot sheet={sizes}>
        <SizesSheet
          product={product}
          sizeName={sizeName}
          buying={buying}
          set={set}
          onCheckCentres={swap(sizes, centres)}
          onViewCart={() => showTab(navigation, 'Cart')}
          onClose={sizes.close}
        />
      </SheetSlot>
      <SheetSlot sheet={centres}>
        <CentreSheet
          title="Trade centre stock"
          forCart
          needs={set.needs}
          intro={() => <Wanted product={product} set={set} />}
          onRefresh={onRefresh}
          onClose={swap(centres, sizes)}
        />
      </SheetSlot>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -SPACE.between },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
