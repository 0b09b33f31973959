import { useNavigation } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { memo, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { TapSurface } from '../../context/taps';
import { themedStyles, useColours } from '../../context/theme';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OfflineBanner } from './OfflineBanner';

/** The brand band that hangs from the top of a screen. One that `scrolls` sits under a fixed BandTop. */
export function Band({ scrolls, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Column gap="between" style={[styles.band, { paddingTop: (scrolls ? 0 : top) + SPACE.sm }]}>
      {children}
    </Column>
  );
}

export function BandTop() {
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor: useColours().brand }} />;
}

export const TitleBand = memo(function TitleBand({ title, root, scrolls, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Band scrolls={scrolls}>
      <Row style={root ? styles.rootTitle : styles.title}>
        {!root && (
          <IconButton icon="arrow-back" label="Back" tone="onBrand" onPress={() => navigation.goBack()} />
        )}
        <Text kind={root ? 'hero' : 'title'} tone="onBrand" heading={1} centred={!root} frame grow>
          {title}
        </Text>
        {!root && <View style={styles.balance} />}
      </Row>
      {children}
    </Band>
  );
});

/** The space that the home bar needs below content. The tab bar makes its own. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** A band (from `title`, or any `header`), the offline banner, then content that shrinks for the keyboard. */
export function Screen({ title, root, header, ownBanner, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TapSurface>
        {header ?? <TitleBand title={title} root={root} />}
        {!ownBanner && <OfflineBanner />}
        <View style={[styles.body, { paddingBottom }]}>{children}</View>
      </TapSurface>
    </KeyboardAvoidingView>
  );
}

/** A bar pinned under a screen's content, and above the keyboard. */
export function PinnedBar({ children }) {
  const styles = useStyles();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = useBottomInset();
  const overHomeBar = { marginBottom: -bottom, paddingBottom: bottom + SPACE.between };
  return <Column style={inTabs ? styles.barInTabs : [styles.bar, overHomeBar]}>{children}</Column>;
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  body: { flex: 1 },
  band: {
    zIndex: 1,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
    backgroundColor: colours.brand,
    borderBottomLeftRadius: RADIUS.band,
    borderBottomRightRadius: RADIUS.band,
    boxShadow: colours.brandShadow,
  },
  title: { marginHorizontal: -SPACE.sm, marginBottom: -SPACE.xs },
  rootTitle: { minHeight: TOUCH, marginBottom: -SPACE.xs },
  balance: { width: TOUCH },
  bar: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.between,
    backgroundColor: colours.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: colours.barShadow,
  },
  barInTabs: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
