// Journeys that more than one screen makes.
import { CommonActions, StackActions } from '@react-navigation/native';

const SIGN_IN_SCREENS = ['SignIn', 'Register', 'ForgotPassword'];

export const isSignInScreen = (name) => SIGN_IN_SCREENS.includes(name);

/** Closes whatever is open above the tabs, and shows one of them. */
export const showTab = (navigation, screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }));

export function openCategory(navigation, categories, { id }) {
  const hasChildren = categories.some((category) => category.parentId === id);
  navigation.push(hasChildren ? 'Category' : 'Products', { categoryId: id });
}

const replaceRoutes = (navigation, routesFrom) =>
  navigation.dispatch((state) => {
    const routes = routesFrom(state.routes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });

/** Back from the confirmation is the tabs, never the checkout that made it. */
export const showConfirmation = (navigation, orderId) =>
  replaceRoutes(navigation, ([tabs]) => [tabs, { name: 'Confirmation', params: { orderId } }]);

/** After signing in: on to 'Checkout', 'back' to the screen that needed it, or otherwise to Shop. */
export function leaveSignIn(navigation, then) {
  replaceRoutes(navigation, (routes) => {
    if (then === 'back') return routes.filter((route) => !isSignInScreen(route.name));
    return then === 'Checkout' ? [routes[0], { name: 'Checkout' }] : [{ name: 'Tabs' }];
  });
}
