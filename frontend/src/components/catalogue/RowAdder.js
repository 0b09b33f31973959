import { useState } from 'react';
import { View } from 'react-native';
import { capMessage, CART_FULL, roomFor, stepTo } from '#rules/stock';
import { groupThousands } from '#rules/text';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { useRowInCart } from '../../hooks/catalogue/useRowInCart';
import { setQty } from '../../services/cart/cart';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

function Cap({ available }) {
  return <Notice message={capMessage({ available, where: useNamedFulfilment().where })} announce />;
}

function InCart({ row, title, qty }) {
  const [cappedAt, setCappedAt] = useState(null);
  const cap = roomFor(row.qty);
  function ask(wanted) {
    const step = stepTo(wanted, qty, cap);
    setCappedAt(step.capped ? cap : null);
    setQty(row.variant.id, wanted && step.qty);
  }
  return (
    <Column style={useStyles().strip}>
      <Row spread wrap>
        <Text kind="strong" tone="brand">
          In your cart
        </Text>
        <Stepper label={`Quantity of ${title} in cart`} qty={qty} least={0} onAsk={ask} />
      </Row>
      {cappedAt === cap && <Cap available={row.qty} />}
    </Column>
  );
}

/** For a row that is one variant: Add beside it, and then its quantity in the cart beneath it. */
export function RowAdder({ row, onAdd }) {
  const styles = useStyles();
  const { title, offer, spoken, inCart, full, add } = useRowInCart(row);
  if (inCart > 0) return <InCart row={row} title={title} qty={inCart} />;
  if (full) {
    return (
      <View style={styles.strip}>
        <Notice message={CART_FULL} announce />
      </View>
    );
  }
  function press() {
    add();
    onAdd?.();
  }
  const label = row.usualQty ? `Add ${groupThousands(offer)}` : 'Add';
  return offer > 0 && <Button compact label={label} spoken={spoken} onPress={press} style={styles.add} />;
}

const useStyles = themedStyles((colours) => ({
  add: { marginLeft: 'auto', marginRight: SPACE.between, marginVertical: SPACE.sm },
  strip: {
    width: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: colours.wash,
  },
}));
