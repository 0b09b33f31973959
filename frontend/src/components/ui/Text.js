import { Children, memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { typeStyle } from '../../constants/fonts';
import { TYPE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useAnnouncement, useSpokenStatus } from '../../hooks/ui/useAnnouncement';

/** How far text that is part of the frame (tabs, badges on icons) may grow. */
const FRAME_SCALE = 1.2;

const wordsIn = (children) =>
  Children.toArray(children)
    .map((child) => (child.props ? wordsIn(child.props.children) : child))
    .join('');

/** On a phone React Native's Text ignores `aria-live`, so its words are announced here. */
function LiveText(props) {
  const words = wordsIn(props.children);
  const urgent = props.role === 'alert';
  useAnnouncement(urgent && words);
  useSpokenStatus(!urgent && words);
  return <NativeText {...props} />;
}

/** `kind` is a key of TYPE; `tone` is 'text', 'muted', 'onBrand', 'onHighlight' or a status tone. */
export const Text = memo(function Text({
  kind = 'body',
  tone = 'text',
  centred,
  grow,
  frame,
  heading,
  style,
  ...props
}) {
  const tones = useTones();
  const Words = props['aria-live'] ? LiveText : NativeText;
  return (
    <Words
      {...props}
      role={heading ? 'heading' : props.role}
      aria-level={heading}
      maxFontSizeMultiplier={frame ? FRAME_SCALE : undefined}
      style={[
        (frame ? frameKinds : kinds)[kind],
        tones[tone],
        styles.base,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const sheetOf = (maxScale) =>
  StyleSheet.create(Object.fromEntries(Object.keys(TYPE).map((kind) => [kind, typeStyle(kind, maxScale)])));
const kinds = sheetOf();
const frameKinds = sheetOf(FRAME_SCALE);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});

export const colourOfTone = (colours, tone) => colours.tones[tone]?.text ?? colours[tone];

const useTones = themedStyles((colours) =>
  Object.fromEntries(
    ['text', 'muted', 'onBrand', 'onHighlight', ...Object.keys(colours.tones)].map((tone) => [
      tone,
      { color: colourOfTone(colours, tone) },
    ]),
  ),
);
