import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { formatPhone } from '#rules/phone';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { initialsOf } from '../../utils/format';
import { TitleBand } from '../layout/Screen';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { tradingWords } from './tradingWords';

export const creditFigures = (me) => [
  ['Credit limit', formatMoney(me.creditLimit ?? 0)],
  ['Owing', formatMoney(me.owingCents)],
  ['Available', formatMoney(me.availableCreditCents)],
];

/** The top of the Account tab: who is signed in and, once verified, their credit. It scrolls with the page. */
export function AccountBand({ me }) {
  const styles = useStyles();
  const { short, tone } = tradingWords(me);
  return (
    <TitleBand title="Account" root scrolls>
      <Row gap="between" top>
        <View style={styles.avatar} aria-hidden>
          <Text kind="title" tone="onBrand" frame>
            {initialsOf(me.name)}
          </Text>
        </View>
        <Column gap="xs" grow>
          <Text kind="title" tone="onBrand">
            {me.name}
          </Text>
          <Text tone="onBrand">
            {[me.company, me.email, formatPhone(me.phone)].filter(Boolean).join('\n')}
          </Text>
          <Badge label={short} tone={tone} />
        </Column>
      </Row>
      {me.tradingStatus === 'verified' && (
        <Row wrap>
          {creditFigures(me).map(([name, value]) => (
            <View key={name} accessible style={styles.figure}>
              <Text kind="strong" tone="onBrand">
                {value}
              </Text>
              <Text kind="note" tone="onBrand">
                {name}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </TitleBand>
  );
}

const useStyles = themedStyles((colours) => ({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.brandOverlay,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colours.brandOverlay,
  },
}));
