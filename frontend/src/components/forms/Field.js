import { useId, useLayoutEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useRevealOnFocus } from '../layout/Scroller';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const exact = { autoCapitalize: 'none', autoCorrect: false };
const words = (autoComplete) => ({ autoComplete, autoCapitalize: 'words', autoCorrect: false });

/** The keyboard and autofill hint for each kind of field. */
const KINDS = {
  text: { autoComplete: 'off' },
  paragraph: { autoComplete: 'off', multiline: true },
  words: words('off'),
  name: words('name'),
  company: words('organization'),
  line1: words('address-line1'),
  line2: words('address-line2'),
  suburb: { ...words('off'), textContentType: 'sublocality' },
  city: {
    ...words(Platform.OS === 'web' ? 'address-level2' : 'postal-address-locality'),
    textContentType: 'addressCity',
  },
  postcode: { autoComplete: 'postal-code', inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  // A browser's email box rewrites māori.nz as xn--mori-qsa.nz.
  email: { ...exact, autoComplete: 'email', inputMode: Platform.OS === 'web' ? 'text' : 'email' },
  password: { ...exact, autoComplete: 'current-password', secret: true },
  newPassword: { ...exact, autoComplete: 'new-password', secret: true },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  reference: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
};

export function FieldError({ id, message }) {
  const live = useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" top {...live}>
      <Icon name="alert-circle" tone="bad" size={16} />
      <Text id={id} kind="label" tone="bad" grow>
        {message}
      </Text>
    </Row>
  );
}

/** A labelled input with its hint or error under it. Return moves to the `next` field; on the `last` it submits. */
export function Field({ form, name, label, kind = 'text', optional, hint, next, last }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { secret, ...keyboard } = KINDS[kind];
  const [hidden, setHidden] = useState(true);
  const input = useRef(null);
  const noteId = useId();
  const reveal = useRevealOnFocus();
  const error = fieldState.error?.message;
  const { inputs } = form;
  useLayoutEffect(() => {
    inputs.set(name, input.current);
    return () => inputs.delete(name);
  }, [inputs, name]);

  return (
    <Column gap="xs" {...reveal}>
      <Text kind="label" tone="brand" aria-hidden>
        {label}
        {optional && (
          <Text kind="note" tone="muted">
            {' (optional)'}
          </Text>
        )}
      </Text>
      <Input
        {...keyboard}
        ref={input}
        aria-label={optional ? `${label} (optional)` : label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        readOnly={form.locked}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        secureTextEntry={secret && hidden}
        {...(!keyboard.multiline && {
          enterKeyHint: next ? 'next' : 'done',
          submitBehavior: next ? 'submit' : 'blurAndSubmit',
          onSubmitEditing: () => (next ? form.focus(next) : last && form.submit()),
        })}
        after={
          secret && (
            <IconButton
              icon={hidden ? 'eye-outline' : 'eye-off-outline'}
              label={`${hidden ? 'Show' : 'Hide'} ${label.toLowerCase()}`}
              onPress={() => setHidden(!hidden)}
            />
          )
        }
      />
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : (
        hint && (
          <Text id={noteId} kind="note" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
