import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { textWidth } from '../../constants/fonts';
import { RADIUS } from '../../constants/theme';
import { Chip } from '../ui/Chip';
import { SearchPill } from '../ui/Input';
import { Row } from '../ui/Stack';

/** The narrowest screen on which the search box fits beside two ticked chips. */
const ONE_LINE_FROM = 384;

/** The search box and the filters, on one line to leave room for the list. Typing gives the box a line of its own. */
export function CentreFilters({ filters, onChange, enoughLabel }) {
  const { width, fontScale } = useWindowDimensions();
  const ownLine = Boolean(enoughLabel) && (filters.typed !== '' || width < ONE_LINE_FROM * fontScale);
  const small = Boolean(enoughLabel) && !ownLine;
  const toggle = (name, label) => (
    <Chip
      role="checkbox"
      label={label}
      checked={filters[name]}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  );
  return (
    <Row wrap>
      <View style={[styles.search, ownLine && styles.ownLine, small && styles.small]}>
        <SearchPill
          label="Centre or region"
          value={filters.typed}
          onChangeText={(typed) => onChange({ ...filters, typed })}
          {...(small && SMALL_SEARCH)}
        />
      </View>
      <Row wrap style={styles.chips}>
        {enoughLabel && toggle('enough', enoughLabel)}
        {toggle('open', 'Open now')}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(160) },
  ownLine: { flexBasis: '100%' },
  small: { flexBasis: textWidth(48) },
  smallBox: { borderRadius: RADIUS.pill },
  smallText: { paddingHorizontal: 0, textAlign: 'center' },
  chips: { flexShrink: 1 },
});

const SMALL_SEARCH = {
  placeholder: 'Search',
  before: null,
  boxStyle: styles.smallBox,
  style: styles.smallText,
};
