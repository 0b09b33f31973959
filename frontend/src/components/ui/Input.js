import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '#rules/limits';
import { typeStyle } from '../../constants/fonts';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { useTapToType } from '../../context/taps';
import { themedStyles, useColours } from '../../context/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

/** A text box whose outline shows focus and errors. `before` and `after` sit inside it. */
export function Input({ invalid, onBrand, before, after, boxStyle, style, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const { boxRef, handlers, isStray } = useTapToType();
  const track = (isFocused, handler) => (event) => {
    if (isFocused && isStray()) return Keyboard.dismiss();
    setFocused(isFocused);
    handler?.(event);
  };
  const focusRing = onBrand ? styles.focusedOnBrand : styles.focused;
  return (
    <View
      ref={boxRef}
      style={[
        styles.box,
        onBrand && styles.boxOnBrand,
        boxStyle,
        focused && focusRing,
        invalid && styles.invalid,
      ]}
    >
      {before}
      <TextInput
        {...props}
        {...handlers}
        aria-invalid={invalid}
        placeholderTextColor={onBrand ? colours.onBrand : colours.muted}
        cursorColor={onBrand ? colours.onBrand : colours.brandText}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.input, onBrand && styles.inputOnBrand, props.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

export function SearchPill({ label, value, onChangeText, onBrand, ...props }) {
  const tone = onBrand ? 'onBrand' : 'muted';
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      onBrand={onBrand}
      maxLength={LIMITS.text}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      boxStyle={pill.box}
      before={<Icon name="search-outline" tone={tone} />}
      after={
        value ? (
          <IconButton icon="close-circle" label="Clear search" tone={tone} onPress={() => onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}

const pill = StyleSheet.create({ box: { borderRadius: RADIUS.pill, paddingLeft: SPACE.md } });

// Android places the text wrongly in a one-line input that has a line height.
const { lineHeight: _lineHeight, ...inputType } = typeStyle('input');

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  boxOnBrand: { backgroundColor: colours.brandOverlay, borderColor: 'transparent' },
  focused: { borderColor: colours.brandText, boxShadow: `0 0 0 1px ${colours.brandText}` },
  focusedOnBrand: { borderColor: colours.onBrand },
  invalid: { borderColor: colours.tones.bad.text, boxShadow: `0 0 0 1px ${colours.tones.bad.text}` },
  input: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH + 2,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.sm,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputOnBrand: { color: colours.onBrand },
  multiline: { minHeight: 96, textAlignVertical: 'top', paddingTop: SPACE.between },
}));
