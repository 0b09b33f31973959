import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { LIMITS } from '#rules/limits';
import { typeStyle } from '../../constants/fonts';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useRevealOnFocus } from '../layout/RevealingScrollView';
import { IconButton } from './Button';
import { Input } from './Input';
import { Row } from './Stack';
import { steady } from './steady';

const SETTLE_MS = 700;

/**
 * Two circles round a typed number. It reports what was asked for; the owner decides what `qty` becomes.
 * With `takesZero`, a 0 or an empty box asks for 0. Otherwise it asks for nothing, and `qty` shows through.
 * `onDiffer` is told while the digits being typed are not `qty`. The minus circle stops at `least`.
 */
export const Stepper = steady(
  'onAsk',
  function Stepper({ qty, onAsk, label = 'Quantity', least = 1, disabled, takesZero, onDiffer }) {
    const styles = useStyles();
    const reveal = useRevealOnFocus();
    const input = useRef(null);
    // Digits stay as typed for a moment, or a cap of 3 would turn "120" into "30" half way through.
    const [typed, setTyped] = useState(null);
    useEffect(() => {
      const timer = Number(typed) > 0 && setTimeout(() => setTyped(null), SETTLE_MS);
      return () => clearTimeout(timer);
    }, [typed]);
    const differs = Number(typed) > 0 && Number(typed) !== qty;
    useEffect(() => void onDiffer?.(differs), [differs, onDiffer]);
    const digits = typed ?? String(qty);
    // iOS obeys `selectTextOnFocus` only when code gives the focus, not a finger.
    const selectAll = () => Platform.OS === 'ios' && input.current.setSelection(0, digits.length);

    function type(text) {
      // A pasted "2.5" or "-3" is not a quantity, and must not become 25 or 3.
      if (!/^\d*$/.test(text)) return;
      const asks = takesZero || Number(text) > 0;
      setTyped(asks ? text : '');
      if (asks) onAsk(Number(text));
    }
    const step = (icon, verb, to) => {
      const off = disabled || to < least || to > LIMITS.qty;
      const press = () => {
        setTyped(null);
        onAsk(to);
      };
      return (
        <IconButton
          icon={icon}
          label={`${verb} ${label.replace(/^./, (first) => first.toLowerCase())}`}
          tone={off ? 'muted' : 'brand'}
          disabled={off}
          repeats
          onPress={press}
          style={[styles.circle, off && styles.off]}
        />
      );
    };
    return (
      <Row gap="xs" {...reveal}>
        {step('remove', 'Decrease', qty - 1)}
        <Input
          ref={input}
          aria-label={label}
          value={digits}
          placeholder={String(qty)}
          onChangeText={type}
          onFocus={selectAll}
          onBlur={() => setTyped(null)}
          readOnly={disabled}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={String(LIMITS.qty).length}
          maxFontSizeMultiplier={1.5}
          selectTextOnFocus
          boxStyle={styles.box}
          style={styles.number}
        />
        {step('add', 'Increase', qty + 1)}
      </Row>
    );
  },
);

const { fontFamily, fontSize } = typeStyle('button', 1.5);

const useStyles = themedStyles((colours) => ({
  circle: { borderWidth: 1.5, borderColor: colours.brandText },
  off: { borderColor: colours.divider },
  box: { width: 64, borderRadius: RADIUS.tile },
  number: { fontFamily, fontSize, textAlign: 'center', paddingHorizontal: 0 },
}));
