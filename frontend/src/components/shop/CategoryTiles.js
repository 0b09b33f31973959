import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { textWidth } from '../../constants/fonts';
import { SPACE } from '../../constants/theme';
import { childrenOf } from '../../hooks/catalogue/useCatalogue';
import { openCategory } from '../../navigation/moves';
import { Card } from '../ui/Card';
import { Picture } from '../ui/Picture';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const CategoryTiles = memo(function CategoryTiles({ categories }) {
  const navigation = useNavigation();
  return (
    <>
      <Text kind="section" heading={2} style={styles.heading}>
        Browse categories
      </Text>
      <Row wrap gap="between" style={styles.grid}>
        {childrenOf(categories, null).map((category) => (
          <Card
            key={category.id}
            flush
            shrink
            label={category.name}
            onPress={() => openCategory(navigation, categories, category)}
            style={styles.tile}
          >
            <Picture url={category.imageUrl} fit="contain" style={styles.picture} iconSize={36} />
            <Text kind="strong" centred style={styles.name}>
              {category.name}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.xs },
  grid: { alignItems: 'stretch' },
  // Two to a row, or one when the text is large.
  tile: { flexGrow: 1, flexBasis: textWidth(120), minWidth: '45%', flexShrink: 1 },
  picture: { height: 96 },
  name: { padding: SPACE.between },
});
