import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { onServer } from '../../constants/server';
import { themedStyles } from '../../context/theme';
import { Icon } from './Icon';

/** A picture from the server, over a plain tile that stays if there is none. `preview` shows while it loads. */
export const Picture = memo(function Picture({
  url,
  preview,
  label = '',
  fit = 'cover',
  icon = 'cube-outline',
  iconSize = 28,
  style,
}) {
  const styles = useStyles();
  const frame = [styles.frame, style];
  if (!url) {
    return (
      <View style={frame}>
        <Icon name={icon} tone="brand" size={iconSize} />
      </View>
    );
  }
  const fills = fit !== 'contain';
  const image = (
    <Image
      source={{ uri: onServer(url) }}
      placeholder={preview && { uri: onServer(preview) }}
      placeholderContentFit={fit}
      contentFit={fit}
      alt={label}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      recyclingKey={url}
      draggable={false}
      style={fills ? frame : styles.image}
    />
  );
  if (fills) return image;
  return (
    <View style={frame}>
      <View style={styles.ground} aria-hidden>
        <Image
          source={{ uri: onServer(preview ?? url) }}
          contentFit="fill"
          alt=""
          accessibilityLabel=""
          style={styles.image}
        />
      </View>
      {image}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  frame: {
    backgroundColor: colours.wash,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // A picture that does not fill its frame is set on the colour of its own corner, so it shows no edges.
  ground: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'top left',
    transform: [{ scale: 60 }],
  },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
