import { useId, useLayoutEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useRevealOnFocus } from '../layout/RevealingScrollView';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Stack';
import { steady } from '../ui/steady';
import { Text } from '../ui/Text';

const exact = { autoCapitalize: 'none', autoCorrect: false };
const words = (autoComplete) => ({ autoComplete, autoCapitalize: 'words', autoCorrect: false });
const wordsByPlatform = ({ web, android, ios }) => ({
  ...words(Platform.select({ web, android })),
  textContentType: ios,
});

/** The keyboard and autofill hint for each kind of field. */
const KINDS = {
  text: { autoComplete: 'off' },
  paragraph: { autoComplete: 'off', multiline: true },
  words: words('off'),
  name: words('name'),
  company: wordsByPlatform({ web: 'organization', android: 'off', ios: 'organizationName' }),
  // React Native would give Android the web's two address lines as a region and a town.
  line1: wordsByPlatform({ web: 'address-line1', android: 'street-address', ios: 'streetAddressLine1' }),
  line2: wordsByPlatform({
    web: 'address-line2',
    android: 'postal-address-extended',
    ios: 'streetAddressLine2',
  }),
  suburb: wordsByPlatform({ web: 'off', android: 'postal-address-dependent-locality', ios: 'sublocality' }),
  city: wordsByPlatform({ web: 'address-level2', android: 'postal-address-locality', ios: 'addressCity' }),
  postcode: { autoComplete: 'postal-code', inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  // A browser's email box rewrites māori.nz as xn--mori-qsa.nz.
  email: { ...exact, autoComplete: 'email', inputMode: Platform.OS === 'web' ? 'text' : 'email' },
  password: { ...exact, autoComplete: 'current-password', secret: true },
  newPassword: { ...exact, autoComplete: 'new-password', secret: true },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  reference: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
};

function FieldError({ id, message }) {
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

const Labelled = steady('onReturn', function Labelled(props) {
  const { control, inputs, locked, name, label, kind = 'text', optional, hint, next, onReturn } = props;
  const { field, fieldState } = useController({ control, name });
  const { secret, ...keyboard } = KINDS[kind];
  const [hidden, setHidden] = useState(true);
  const input = useRef(null);
  const noteId = useId();
  const reveal = useRevealOnFocus();
  const error = fieldState.error?.message;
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
        readOnly={locked}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        secureTextEntry={secret && hidden}
        {...(!keyboard.multiline && {
          enterKeyHint: next ? 'next' : 'done',
          submitBehavior: next ? 'submit' : 'blurAndSubmit',
          onSubmitEditing: onReturn,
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
});

/**
 * A labelled input with its hint or error under it. Return moves to the `next` field; on the `last` it submits.
 * Typing in one does not draw the others again.
 */
export function Field({ form: { control, inputs, locked, focus, submit }, last, ...props }) {
  const onReturn = () => (props.next ? focus(props.next) : last && submit());
  return <Labelled {...props} control={control} inputs={inputs} locked={locked} onReturn={onReturn} />;
}
