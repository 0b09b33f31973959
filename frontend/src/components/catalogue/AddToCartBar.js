import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { showTab } from '../../navigation/moves';
import { PinnedBar } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

function Message({ buying }) {
  const navigation = useNavigation();
  if (buying.added) {
    return (
      <Row spread wrap>
        <Text kind="strong" tone="good" role="alert" aria-live="polite">
          Added {buying.added} to your cart
        </Text>
        <Button kind="link" label="View cart" onPress={() => showTab(navigation, 'Cart')} />
      </Row>
    );
  }
  if (buying.warning) return <Notice message={buying.warning} announce />;
  return buying.unchosen ? (
    <Text kind="label" tone="muted" centred frame>
      Choose a {buying.unchosen} first
    </Text>
  ) : null;
}

export function AddToCartBar({ buying }) {
  const [differs, setDiffers] = useState(false);
  return (
    <PinnedBar>
      <Message buying={buying} />
      <Row wrap>
        <Stepper qty={buying.qty} onAsk={buying.want} takesZero onDiffer={setDiffers} />
        <Button
          label="Add to cart"
          disabled={!buying.canAdd || differs}
          onPress={buying.add}
          style={styles.add}
        />
      </Row>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
