import { StyleSheet } from 'react-native';
import { variantTitle } from '#rules/options';
import { groupThousands } from '#rules/text';
import { textWidth } from '../../constants/fonts';
import { CentreSheet } from '../centres/CentreSheet';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { OptionPicker } from './OptionPicker';

function promptText({ unchosen, inCart }) {
  if (unchosen) return `Choose a ${unchosen} to see stock`;
  return inCart > 0 ? `Plus ${groupThousands(inCart)} in your cart` : 'How many do you need?';
}

/** The centre list for one product. Its options and quantity can be changed without leaving. */
export function ProductStockSheet({ product, buying, onRefresh, onClose }) {
  const { variant } = buying;
  const intro = () => (
    <Column>
      <Row spread wrap>
        <Column gap={null} style={styles.wanted}>
          <Text kind="strong">
            {variant ? variantTitle({ ...variant, name: product.name }) : product.name}
          </Text>
          <Text kind="note" tone="muted">
            {promptText(buying)}
          </Text>
        </Column>
        <Stepper label="Quantity needed" qty={buying.wanted} onAsk={buying.want} />
      </Row>
      <OptionPicker inline product={product} choice={buying.choice} onChoose={buying.choose} />
    </Column>
  );
  return (
    <CentreSheet
      title="Trade centre stock"
      needs={buying.needs}
      intro={intro}
      onRefresh={onRefresh}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ wanted: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110) } });
