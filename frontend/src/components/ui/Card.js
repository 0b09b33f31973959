import { Children, Fragment, memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Column, Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** A white card, tappable if it has `onPress`. `flush` drops the padding. */
export function Card({ title, flush, style, children, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Tap : View;
  return (
    <Surface {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]}>
      {title && (
        <Text kind="section" heading={2}>
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Rows in one card, with a line between each. */
export function RowsCard({ children }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={row.key}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A small capital heading over its content. */
export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <Column style={styles.section}>
      <Text kind="label" tone="muted" heading={2} style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** A name on the left and its value on the right. */
export const Fact = memo(function Fact({ name, value, kind = 'row', tone }) {
  const styles = useStyles();
  return (
    <Row spread wrap accessible style={styles.fact}>
      <Text tone="muted">{name}</Text>
      <Text kind={kind} tone={tone}>
        {value}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, borderRadius: RADIUS.card, boxShadow: colours.cardShadow },
  padded: { padding: SPACE.md, gap: SPACE.between },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colours.divider },
  section: { marginTop: SPACE.xs },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.8, paddingHorizontal: SPACE.xs },
  fact: { rowGap: 0 },
}));
