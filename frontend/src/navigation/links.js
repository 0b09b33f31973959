/** A link to every screen: a path in the web build, and after `industrialsupplies://` on a phone. */
export const LINKS = {
  prefixes: ['industrialsupplies://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          ShopTab: {
            initialRouteName: 'Shop',
            screens: { Shop: '', Category: 'category/:categoryId', Products: 'products/:categoryId?' },
          },
          Search: 'search',
          Cart: 'cart',
          Account: 'account',
        },
      },
      Product: 'product/:productId',
      QuickOrder: 'quick-order',
      Checkout: 'checkout',
      Confirmation: 'confirmation/:orderId',
      Orders: 'orders',
      Order: 'orders/:orderId',
      Job: 'job',
      SignIn: 'sign-in',
      Register: 'register',
      ForgotPassword: 'forgot-password',
      EditDetails: 'account/details',
      Addresses: 'account/addresses',
      Address: 'account/address/:addressId?',
      ChangeEmail: 'account/email',
      ChangePassword: 'account/password',
      TradingAccount: 'account/trading',
      DeleteAccount: 'account/delete',
      Contact: 'contact',
      Centres: 'centres',
    },
  },
};
