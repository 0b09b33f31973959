import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useSupplier } from '../../hooks/account/useAccount';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const POLICIES = { privacyUrl: 'Privacy policy', termsUrl: 'Terms of trade' };

/** Whichever policies the supplier has published. They open in the phone's browser. */
export function PolicyLinks() {
  const supplier = useSupplier();
  const [unopened, setUnopened] = useState(null);
  const published = Object.entries(POLICIES).filter(([setting]) => supplier?.[setting]);
  if (published.length === 0) return null;
  const open = (url) => Linking.openURL(url).catch(() => setUnopened(url));
  return (
    <Column>
      <Row wrap style={styles.links}>
        {published.map(([setting, label]) => (
          <Tap key={setting} role="link" onPress={() => open(supplier[setting])} style={styles.link}>
            <Text kind="strong" tone="brand">
              {label}
            </Text>
          </Tap>
        ))}
      </Row>
      {unopened && <Notice message={`This phone could not open ${unopened}`} announce />}
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly' },
  link: { justifyContent: 'center' },
});
