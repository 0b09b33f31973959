import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = { good: 'checkmark-circle', caution: 'warning', bad: 'alert-circle' };

/** A tinted message, with any actions as children. `announce` reads it out when it appears. */
export function Notice({ tone = 'caution', icon, title, message, announce, children }) {
  const backgroundColor = useColours().tones[tone].fill;
  const live = useAnnouncement(announce && [title, message].filter(Boolean).join('. '));
  return (
    <Column style={[styles.notice, { backgroundColor }]}>
      <Row top>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
        <Column gap="xs" grow {...live}>
          {title && (
            <Text kind="strong" tone={tone}>
              {title}
            </Text>
          )}
          {message && (
            <Text kind={title ? 'body' : 'row'} tone={tone}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Why the last action failed, if it did. */
export const Failure = ({ error }) => (error ? <Notice tone="bad" message={error.message} announce /> : null);

const styles = StyleSheet.create({ notice: { padding: SPACE.between, borderRadius: RADIUS.input } });
