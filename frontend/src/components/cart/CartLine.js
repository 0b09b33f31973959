import { useNavigation } from '@react-navigation/native';
import { omit } from 'es-toolkit/object/omit';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shortfallText } from '#rules/centres';
import { formatMoney } from '#rules/money';
import { capMessage, roomFor, stepTo } from '#rules/stock';
import { SPACE } from '../../constants/theme';
import { useFulfilment, useRemoveLine } from '../../hooks/cart/useCart';
import { setQty } from '../../services/cart/cart';
import { sameData } from '../../utils/changes';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { LineSummary } from './LineSummary';

function Problem({ line, where, onChooseCentre }) {
  const byCourier = useFulfilment().deliveryType === 'courier';
  if (line.problem === 'inactive')
    return <Notice tone="bad" message="No longer sold. Remove it to check out." />;
  const short = line.problem === 'short';
  return (
    <Notice
      tone={short ? 'caution' : 'bad'}
      message={`${short ? shortfallText(line.available, line.qty) : 'Out of stock'} ${where}`}
    >
      <Row wrap>
        {short && (
          <Button
            kind="outline"
            compact
            wary
            label={`Reduce to ${line.available}`}
            spoken={`Reduce to ${line.available}: ${line.title}`}
            onPress={() => setQty(line.variantId, line.available)}
          />
        )}
        <Button
          kind="outline"
          compact
          label={byCourier ? 'Pick up instead' : 'Choose another centre'}
          onPress={onChooseCentre}
        />
      </Row>
    </Notice>
  );
}

/** Any change to the cart or its stock rebuilds every line, so a line is drawn again only if it reads differently. */
const sameLine = (before, after) =>
  before.where === after.where &&
  before.onChooseCentre === after.onChooseCentre &&
  sameData(omit(before.line, ['levels']), omit(after.line, ['levels']));

export const CartLine = memo(function CartLine({ line, where, onChooseCentre }) {
  const navigation = useNavigation();
  const remove = useRemoveLine();
  const [cappedAt, setCappedAt] = useState(null);
  const { variantId, productId, available } = line;
  const priced = line.unitCents !== undefined;
  function ask(wanted) {
    const { qty, capped } = stepTo(wanted, line.qty, roomFor(available));
    setCappedAt(capped ? where : null);
    setQty(variantId, qty);
  }
  return (
    <Card role="group" aria-label={line.title}>
      <Row gap={null} top>
        <Tap
          role="link"
          disabled={!productId || !line.active}
          onPress={() => navigation.navigate('Product', { productId, variantId })}
          style={styles.summary}
        >
          <LineSummary line={line} brief priceNote={priced && 'incl. GST'} />
        </Tap>
        <IconButton
          icon="trash-outline"
          tone="bad"
          label={`Remove ${line.title}`}
          wary
          onPress={() => remove(line)}
          style={styles.remove}
        />
      </Row>
      <Row spread wrap>
        <Stepper label={`Quantity of ${line.title}`} qty={line.qty} onAsk={ask} disabled={!line.active} />
        {priced && (
          <Text kind="section" style={styles.total}>
            {formatMoney(line.qty * line.unitCents)}
            <Text kind="note" tone="muted">
              {'\nexcl. GST'}
            </Text>
          </Text>
        )}
      </Row>
      {line.problem ? (
        <Problem line={line} where={where} onChooseCentre={onChooseCentre} />
      ) : (
        cappedAt === where && <Notice message={capMessage({ available, where })} announce />
      )}
    </Card>
  );
}, sameLine);

const styles = StyleSheet.create({
  summary: { flex: 1 },
  remove: { marginTop: -SPACE.sm, marginRight: -SPACE.sm },
  total: { flexGrow: 1, textAlign: 'right' },
});
