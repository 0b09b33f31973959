import { useContext, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/theme';
import { InView } from '../../context/inView';
import { TapSurface, useSingleTap } from '../../context/taps';
import { themedStyles, useReducedMotion } from '../../context/theme';
import { useSettled } from '../../hooks/ui/useSettled';
import { RevealingScrollView } from '../layout/RevealingScrollView';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';
import { SheetSettled } from './SheetSlot';
import { useDialog } from './useDialog';

const RISE = 48;
const DISMISS_AFTER = 100;
const useNativeDriver = Platform.OS !== 'web';

const settle = (offset) => Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver }).start();

function Outside({ onPress }) {
  const press = useSingleTap({ onPress });
  return <Pressable {...press} accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} />;
}

function Panel({ open, settled, title, onClose, tall, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : RISE));
  const dialog = useDialog({ open, settled, title, onClose });
  useEffect(() => {
    if (open) settle(offset);
  }, [open, offset]);
  const pull = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > 8,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => (dy > DISMISS_AFTER ? onClose() : settle(offset)),
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onClose],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={open}
      style={[styles.scrim, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Outside onPress={onClose} />
      <Animated.View
        {...dialog.panel}
        style={[
          styles.sheet,
          tall && styles.tall,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View {...pull.panHandlers}>
          <View style={styles.handle} />
          <Row style={styles.heading}>
            <Text {...dialog.heading} kind="title" heading={2} frame grow>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
        {tall ? (
          children
        ) : (
          <RevealingScrollView contentContainerStyle={styles.content}>{children}</RevealingScrollView>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet. It closes by its button, the back button, a tap outside or a pull on its handle.
 * A `tall` sheet fills the screen, and its content does its own scrolling.
 */
export function Sheet(props) {
  const open = useContext(InView);
  // One timer marks the end of the rise: the slot's, or the sheet's own where it has no slot.
  const inSlot = useContext(SheetSettled);
  const alone = useSettled(inSlot === undefined);
  const settled = inSlot ?? alone;
  return (
    <Overlay shown={open} covering={settled}>
      <TapSurface>
        <Panel {...props} open={open} settled={settled} />
      </TapSurface>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colours.page,
    borderTopLeftRadius: RADIUS.band,
    borderTopRightRadius: RADIUS.band,
    borderTopWidth: 1,
    borderColor: colours.divider,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // A layer of its own, so that a browser need not paint it again for each frame of its rise.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
    backgroundColor: colours.outline,
  },
  heading: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  content: { padding: SPACE.md, paddingTop: SPACE.sm },
}));
