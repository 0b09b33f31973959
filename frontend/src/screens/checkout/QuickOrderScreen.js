import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '#rules/text';
import { FulfilmentButton } from '../../components/centres/FulfilmentButton';
import { List } from '../../components/layout/List';
import { PinnedBar, Screen } from '../../components/layout/Screen';
import { pageStyles } from '../../components/layout/Scroller';
import { Doubts } from '../../components/quickOrder/Doubts';
import { PreviewRow } from '../../components/quickOrder/PreviewRow';
import { fulfilmentSheet, useSheet } from '../../components/sheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../context/toast';
import { useCartCount, useNamedFulfilment } from '../../hooks/cart/useCart';
import { useQuickOrder } from '../../hooks/cart/useQuickOrder';
import { showTab } from '../../navigation/moves';

const LABEL = 'SKUs and quantities';
const HINT = 'One item a line, from a message or two spreadsheet columns.';

function ListBox({ list, onChange }) {
  return (
    <Card>
      <Column gap="xs">
        <Text kind="label" tone="brand" aria-hidden>
          {LABEL}
        </Text>
        <Input
          aria-label={LABEL}
          accessibilityHint={HINT}
          placeholder={'Type or paste, like\nGLV-M 12\n3 x TAPE-48'}
          multiline
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          value={list}
          onChangeText={onChange}
          style={styles.box}
        />
        <Text kind="note" tone="muted">
          {HINT}
        </Text>
      </Column>
    </Card>
  );
}

function LookUpFailure({ error, onRetry }) {
  if (error instanceof RangeError) return <Notice tone="bad" message={error.message} announce />;
  return (
    <Notice title="We couldn’t check your list, but it is kept" message={error.message} announce>
      <Button kind="outline" compact label="Try again" onPress={() => onRetry()} />
    </Notice>
  );
}

export function QuickOrderScreen({ navigation }) {
  const { list, setList, rows, doubts, variants, chosen, choose, checking, error, retry, add } =
    useQuickOrder();
  const { where } = useNamedFulfilment();
  const sheet = useSheet(fulfilmentSheet);
  const toast = useToast();
  const hasCart = useCartCount() > 0;
  const count = rows.filter(({ added }) => added > 0).length;
  const shortFirst = useMemo(() => [...rows].sort((a, b) => !a.reason - !b.reason), [rows]);
  const viewCart = () => showTab(navigation, 'Cart');
  function addAll() {
    const { finished } = add();
    if (finished) viewCart();
    else toast(`Added ${counted(count, 'item')}. What is left is still in your list.`);
  }
  return (
    <Screen title="Quick order">
      <List
        data={shortFirst}
        keyExtractor={(row) => row.variant.id}
        renderItem={({ item }) => <PreviewRow row={item} where={where} />}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <Column gap="between">
            <ListBox list={list} onChange={setList} />
            {error && <LookUpFailure error={error} onRetry={retry} />}
            <Doubts doubts={doubts} variants={variants} chosen={chosen} onChoose={choose} />
            {rows.length > 0 && (
              <Row spread wrap>
                <FulfilmentButton tone="brand" onPress={sheet.open} />
                <Text kind="note" tone="muted">
                  Prices include GST
                </Text>
              </Row>
            )}
          </Column>
        }
      />
      <PinnedBar>
        {count === 0 && hasCart && list && !checking ? (
          <Button key="cart" kind="outline" label="View cart" onPress={viewCart} />
        ) : (
          <Button
            label={
              (checking && 'Checking your list') ||
              (count ? `Add ${counted(count, 'item')} to cart` : 'Add to cart')
            }
            busy={checking}
            disabled={count === 0}
            onPress={addAll}
          />
        )}
      </PinnedBar>
    </Screen>
  );
}

// A long list scrolls inside the box, so that its preview stays in view.
const styles = StyleSheet.create({ box: { height: 132 } });
