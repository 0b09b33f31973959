import { StyleSheet } from 'react-native';
import { formatMoney, orderTotals } from '#rules/money';
import { CartLine } from '../../components/cart/CartLine';
import { CartNews } from '../../components/cart/CartNews';
import { LeftOut, NoWayToPay } from '../../components/cart/CartNotices';
import { CheckoutBar } from '../../components/cart/CheckoutBar';
import { DeliveryChoice } from '../../components/cart/DeliveryChoice';
import { Totals } from '../../components/cart/Totals';
import { UNANSWERED_TITLE } from '../../components/checkout/UnansweredOrder';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { pageStyles, Scroller } from '../../components/layout/Scroller';
import { EmptyState } from '../../components/layout/States';
import { fulfilmentSheet, useSheet } from '../../components/sheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Column, Row } from '../../components/ui/Stack';
import { SPACE } from '../../constants/theme';
import { useCartLines, useCartReadOnFocus, useEmptyCart, useNamedFulfilment } from '../../hooks/cart/useCart';
import { useUnansweredOrder } from '../../hooks/orders/useOrderSender';
import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';
import { mirrorCart } from '../../services/cart/cartMirror';

export function CartScreen({ navigation }) {
  const { lines, complete, refresh } = useCartLines();
  const { deliveryType, where } = useNamedFulfilment();
  const unanswered = Boolean(useUnansweredOrder());
  const sheet = useSheet(fulfilmentSheet);
  const pull = () => Promise.all([refresh(), mirrorCart({ pull: true })]);
  const refreshControl = usePullToRefresh(pull);
  const emptyCart = useEmptyCart();
  const quickOrder = {
    icon: 'flash-outline',
    label: 'Quick order',
    onPress: () => navigation.navigate('QuickOrder'),
  };
  useCartReadOnFocus();
  const totals = complete && lines.length > 0 ? orderTotals(lines, deliveryType) : undefined;

  if (lines.length === 0 && !unanswered) {
    return (
      <Screen title="Cart" root>
        <Scroller onRefresh={pull}>
          <CartNews lines={lines} />
          <EmptyState
            icon="cart-outline"
            title="Your cart is empty"
            message="Browse the shop, or search for what you need."
            action="Shop"
            onPress={() => navigation.navigate('ShopTab')}
            otherwise={quickOrder}
          />
        </Scroller>
      </Screen>
    );
  }
  return (
    <Screen title="Cart" root>
      <List
        data={lines}
        keyExtractor={(line) => line.variantId}
        renderItem={({ item }) => <CartLine line={item} where={where} onChooseCentre={sheet.open} />}
        initialNumToRender={4}
        windowSize={5}
        refreshControl={refreshControl}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <Column gap="between">
            {unanswered && (
              <Notice
                title={UNANSWERED_TITLE}
                message="Tap Checkout to finish it. It will not be placed twice."
              />
            )}
            <CartNews lines={lines} />
            <LeftOut />
            <NoWayToPay />
            <DeliveryChoice totals={totals} onChooseCentre={sheet.open} />
            {!unanswered && (
              <Row spread wrap style={styles.actions}>
                <Button kind="link" {...quickOrder} />
                <Button kind="link" tone="bad" label="Empty cart" wary onPress={emptyCart} />
              </Row>
            )}
          </Column>
        }
        ListFooterComponent={totals && <Totals totals={totals} />}
      />
      <CheckoutBar
        lines={lines}
        complete={complete}
        unanswered={unanswered}
        total={totals && !unanswered && formatMoney(totals.totalCents)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginVertical: -SPACE.sm, paddingHorizontal: SPACE.xs } });
