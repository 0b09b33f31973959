import { memo } from 'react';
import { View } from 'react-native';
import { counted } from '#rules/text';
import { CartCount, cartLabel } from '../components/cart/CartCount';
import { Dot } from '../components/ui/Dot';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { Text } from '../components/ui/Text';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles } from '../context/theme';
import { useCartCount } from '../hooks/cart/useCart';
import { useUnseenIds } from '../hooks/orders/useFollowedOrders';

const Tab = memo(function Tab({ navigation, routeKey, name, title, icon, selected, count, unseen }) {
  const styles = useStyles();
  const news = unseen > 0 ? `, ${counted(unseen, 'order')} updated` : '';
  function press() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected && !event.defaultPrevented) navigation.navigate(name);
  }
  return (
    <Tap
      role="tab"
      label={count === undefined ? title + news : cartLabel(count)}
      aria-selected={selected}
      onPress={press}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={selected ? icon : `${icon}-outline`} tone="onBrand" size={22} />
      <Text kind="label" tone="onBrand" frame>
        {title}
      </Text>
      {count > 0 && <CartCount count={count} style={styles.count} />}
      {unseen > 0 && <Dot style={styles.dot} />}
    </Tap>
  );
});

/** The floating capsule. It takes its own room below the screen, so it never covers content. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const marks = { Cart: { count: useCartCount() }, Account: { unseen: useUnseenIds().length } };
  return (
    <View style={[styles.room, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            navigation={navigation}
            routeKey={key}
            name={name}
            title={descriptors[key].options.title}
            icon={descriptors[key].options.icon}
            selected={index === state.index}
            {...marks[name]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  room: { paddingHorizontal: SPACE.between, backgroundColor: colours.page },
  capsule: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.band,
    backgroundColor: colours.tabBar,
    boxShadow: colours.cardShadow,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.band - 6 },
  selected: { backgroundColor: colours.activeTab },
  dot: { position: 'absolute', top: 2, left: '56%' },
  count: { top: 0, left: '56%' },
}));
