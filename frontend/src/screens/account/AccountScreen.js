import { View } from 'react-native';
import { counted } from '#rules/text';
import { AccountBand } from '../../components/account/AccountBand';
import { PolicyLinks } from '../../components/account/PolicyLinks';
import { tradingWords } from '../../components/account/tradingWords';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { BandTop, Screen } from '../../components/layout/Screen';
import { pageStyles, Scroller } from '../../components/layout/Scroller';
import { Loaded } from '../../components/layout/States';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard, Section } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/MenuRow';
import { Text } from '../../components/ui/Text';
import { useMe, useSignedIn } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnseenIds } from '../../hooks/orders/useFollowedOrders';

const centresRow = (go) => (
  <MenuRow
    icon="storefront-outline"
    tone="moving"
    title="Trade centres"
    note="Addresses, hours and phone numbers"
    onPress={go('Centres')}
  />
);

function Guest({ go }) {
  return (
    <Scroller>
      <Card title="Sign in to order">
        <Text kind="input" tone="muted">
          Pay by card or on account, follow your orders and save your site addresses.
        </Text>
        <Button label="Sign in" onPress={go('SignIn')} />
        <Button kind="outline" label="Create an account" onPress={go('Register')} />
      </Card>
      <RowsCard>{centresRow(go)}</RowsCard>
      <PolicyLinks />
    </Scroller>
  );
}

function Member({ go, query }) {
  const askToSignOut = useSignOut();
  const unseen = useUnseenIds().length;
  const menu = (me) => {
    const trading = tradingWords(me);
    const addresses =
      me.addresses.length > 0
        ? `${counted(me.addresses.length, 'address', 'addresses')}. Default: ${me.addresses[0].label}`
        : 'None yet';
    return (
      <Scroller bare onRefresh={query.refetch}>
        <AccountBand me={me} />
        <OfflineBanner />
        <View style={pageStyles.content}>
          <RowsCard>
            <MenuRow
              icon="receipt-outline"
              tone="progress"
              title="My Orders"
              note={unseen > 0 ? `${counted(unseen, 'order')} updated` : 'Track, cancel or reorder'}
              onPress={go('Orders')}
            />
            <MenuRow
              icon="business-outline"
              tone={trading.tone}
              title={['Trading account', me.tradingAccountNo].filter(Boolean).join(' ')}
              note={trading.next}
              onPress={go('TradingAccount')}
            />
          </RowsCard>
          <Section title="Your details">
            <RowsCard>
              <MenuRow
                icon="person-outline"
                title="Edit Details"
                note="Name, phone, company and addresses"
                onPress={go('EditDetails')}
              />
              <MenuRow
                icon="location-outline"
                title="Saved addresses"
                note={addresses}
                onPress={go('Addresses')}
              />
              <MenuRow icon="mail-outline" title="Change email" onPress={go('ChangeEmail')} />
              <MenuRow icon="key-outline" title="Change password" onPress={go('ChangePassword')} />
            </RowsCard>
          </Section>
          <Section title="Help">
            <RowsCard>
              <MenuRow
                icon="chatbubble-outline"
                tone="caution"
                title="Contact us"
                note="Messages, replies and centres’ phones"
                onPress={go('Contact')}
              />
              {centresRow(go)}
            </RowsCard>
          </Section>
          <RowsCard>
            <MenuRow icon="log-out-outline" tone="plain" title="Sign out" onPress={askToSignOut} />
            <MenuRow icon="trash-outline" tone="bad" title="Delete account" onPress={go('DeleteAccount')} />
          </RowsCard>
          <PolicyLinks />
        </View>
      </Scroller>
    );
  };
  return (
    <Loaded query={query} skeleton="menu" otherwise={{ label: 'Sign out', onPress: askToSignOut }}>
      {menu}
    </Loaded>
  );
}

export function AccountScreen({ navigation }) {
  const go = (screen) => () => navigation.navigate(screen);
  const query = useMe();
  // The profile's band is too tall to stay fixed on a small phone, so it scrolls with the page.
  const band = query.data && { header: <BandTop />, ownBanner: true };
  return (
    <Screen title="Account" root {...band}>
      {useSignedIn() ? <Member go={go} query={query} /> : <Guest go={go} />}
    </Screen>
  );
}
