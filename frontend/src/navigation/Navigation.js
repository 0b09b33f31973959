import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FulfilmentSheet } from '../components/centres/FulfilmentSheet';
import { fulfilmentSheet, SheetSlot } from '../components/sheet';
import { useColours, useReducedMotion } from '../context/theme';
import { useFarewell } from '../hooks/account/useFarewell';
import { useOrderChecks } from '../hooks/orders/useFollowedOrders';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AddressesScreen } from '../screens/account/AddressesScreen';
import { AddressScreen } from '../screens/account/AddressScreen';
import { CentresScreen } from '../screens/account/CentresScreen';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ContactScreen } from '../screens/account/ContactScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditDetailsScreen } from '../screens/account/EditDetailsScreen';
import { TradingAccountScreen } from '../screens/account/TradingAccountScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CartScreen } from '../screens/checkout/CartScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { ConfirmationScreen } from '../screens/checkout/ConfirmationScreen';
import { QuickOrderScreen } from '../screens/checkout/QuickOrderScreen';
import { JobScreen } from '../screens/orders/JobScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { CategoryScreen } from '../screens/shop/CategoryScreen';
import { ProductScreen } from '../screens/shop/ProductScreen';
import { ProductsScreen } from '../screens/shop/ProductsScreen';
import { SearchScreen } from '../screens/shop/SearchScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { lapse } from '../services/account/session';
import { LINKS } from './links';
import { isSignInScreen } from './moves';
import { TabBar } from './TabBar';

const Root = createStackNavigator();
const Browse = createStackNavigator();
const Tab = createBottomTabNavigator();

const ABOVE_TABS = {
  Product: ProductScreen,
  QuickOrder: QuickOrderScreen,
  Checkout: CheckoutScreen,
  Confirmation: ConfirmationScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,
  Job: JobScreen,
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ForgotPassword: ForgotPasswordScreen,
  EditDetails: EditDetailsScreen,
  Addresses: AddressesScreen,
  Address: AddressScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  TradingAccount: TradingAccountScreen,
  DeleteAccount: DeleteAccountScreen,
  Contact: ContactScreen,
  Centres: CentresScreen,
};

function useStackOptions() {
  const still = useReducedMotion();
  return useMemo(
    () => ({ headerShown: false, cardStyle: { flex: 1 }, ...(still && { animation: 'none' }) }),
    [still],
  );
}

function ShopTab() {
  return (
    <Browse.Navigator screenOptions={useStackOptions()}>
      <Browse.Screen name="Shop" component={ShopScreen} />
      <Browse.Screen name="Category" component={CategoryScreen} />
      <Browse.Screen name="Products" component={ProductsScreen} />
    </Browse.Navigator>
  );
}

const tabBar = (props) => <TabBar {...props} />;

/** A component of its own, so that an order's news does not draw the tabs again. */
function OrderChecks() {
  useOrderChecks();
  return null;
}

function Tabs() {
  return (
    <>
      <OrderChecks />
      <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="ShopTab" component={ShopTab} options={{ title: 'Shop', icon: 'storefront' }} />
        <Tab.Screen name="Search" component={SearchScreen} options={{ title: 'Search', icon: 'search' }} />
        <Tab.Screen name="Cart" component={CartScreen} options={{ title: 'Cart', icon: 'cart' }} />
        <Tab.Screen name="Account" component={AccountScreen} options={{ title: 'Account', icon: 'person' }} />
      </Tab.Navigator>
      <SheetSlot sheet={fulfilmentSheet} ahead>
        <FulfilmentSheet onClose={fulfilmentSheet.close} />
      </SheetSlot>
    </>
  );
}

/** A 401 opens Sign in over whatever was showing. A task that it interrupted is returned to afterwards. */
function useSignInOnLapse(container, ready) {
  const lapsed = useStore(lapse, (state) => state.lapsed);
  useEffect(() => {
    if (!lapsed || !ready) return;
    const { name } = container.getRootState().routes.at(-1);
    if (!isSignInScreen(name)) container.navigate('SignIn', name === 'Tabs' ? undefined : { then: 'back' });
  }, [lapsed, ready, container]);
}

const DOCUMENT_TITLE = { formatter: () => 'Industrial Supplies' };

export function Navigation() {
  const container = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const { page } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useSignInOnLapse(container, ready);
  useFarewell(container, ready);
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={LINKS}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Root.Navigator screenOptions={useStackOptions()}>
        <Root.Screen name="Tabs" component={Tabs} />
        {Object.entries(ABOVE_TABS).map(([name, component]) => (
          <Root.Screen key={name} name={name} component={component} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
