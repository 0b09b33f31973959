import { ActivityIndicator, Pressable, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { useSingleTap } from '../../context/taps';
import { themedStyles, useColours } from '../../context/theme';
import { Icon } from './Icon';
import { springing } from './springing';
import { steady } from './steady';
import { Tap } from './Tap';
import { colourOfTone, Text } from './Text';

const TONES = { main: 'onBrand', danger: 'onBrand', outline: 'brand', link: 'brand' };

const KEY_HEIGHT = 54;
const LIP = 4;
const SINK = ['translateY', 0, LIP - 1];
const KeyTop = springing(View);

/**
 * `kind` is 'main' or 'danger' (keys that sink), 'outline' or 'link'. `spoken` replaces the label for screen readers.
 * Make it `wary` if it confirms a change or destroys something, as a 'danger' key always does.
 */
export const Button = steady(
  'onPress',
  function Button({
    label,
    spoken,
    icon,
    kind = 'main',
    tone,
    compact,
    busy,
    disabled,
    wary = kind === 'danger',
    onPress,
    style,
  }) {
    const styles = useStyles();
    const colours = useColours();
    const press = useSingleTap({ onPress, disabled: disabled || busy, wary });
    const isKey = kind === 'main' || kind === 'danger';
    const ink = disabled ? 'muted' : (tone ?? TONES[kind]);
    const face = [
      styles.face,
      styles[kind],
      compact && styles.compact,
      disabled && kind !== 'link' && styles.off,
    ];
    const content = (
      <>
        {busy ? (
          <ActivityIndicator color={colourOfTone(colours, ink)} aria-hidden />
        ) : (
          icon && <Icon name={icon} tone={ink} size={18} />
        )}
        <Text kind={compact || kind === 'link' ? 'strong' : 'button'} tone={ink} centred={kind !== 'link'}>
          {label}
        </Text>
      </>
    );
    const key = ({ pressed }) => (
      <View style={[styles.lip, styles[`${kind}Lip`], disabled && styles.offLip]}>
        <KeyTop pressed={pressed} motion={SINK} style={[face, compact && styles.compactKey]}>
          {content}
        </KeyTop>
      </View>
    );
    const flat = ({ pressed }) => [face, styles.slot, style, pressed && styles.dimmed];
    return (
      <Pressable
        role="button"
        aria-label={spoken ?? label}
        aria-busy={busy}
        {...press}
        style={isKey ? [styles.slot, style] : flat}
      >
        {isKey ? key : content}
      </Pressable>
    );
  },
);

/** An icon alone. `disc` sets it on a dark circle, to stand over a picture. */
export function IconButton({ icon, label, tone = 'muted', disc, children, style, ...props }) {
  const styles = useStyles();
  return (
    <Tap label={label} style={[styles.round, disc && styles.disc, style]} {...props}>
      <Icon name={icon} tone={disc ? 'onBrand' : tone} size={22} />
      {children}
    </Tap>
  );
}

const useStyles = themedStyles((colours) => {
  const key = (backgroundColor) => ({ backgroundColor, top: -LIP, minHeight: KEY_HEIGHT - LIP });
  return {
    slot: { maxWidth: '100%' },
    face: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.button,
    },
    main: key(colours.brand),
    danger: key(colours.dangerFill),
    outline: { minHeight: 48, borderWidth: 1.5, borderColor: colours.brandText },
    link: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 0 },
    compact: { minHeight: TOUCH },
    off: { backgroundColor: colours.inset, borderColor: colours.divider },
    lip: { marginTop: LIP, borderRadius: RADIUS.button },
    mainLip: { backgroundColor: colours.brandLip },
    dangerLip: { backgroundColor: colours.dangerLip },
    offLip: { backgroundColor: colours.divider },
    compactKey: { minHeight: TOUCH - LIP },
    dimmed: { opacity: 0.7 },
    round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    disc: { backgroundColor: colours.scrim },
  };
});
