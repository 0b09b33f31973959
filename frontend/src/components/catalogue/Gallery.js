import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useSettled } from '../../hooks/ui/useSettled';
import { Picture } from '../ui/Picture';

/** Lets the page scroll when a swipe over the pictures is mostly vertical. */
function leaveVerticalSwipes(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

/** The product's pictures. The first shows at once; the carousel, which is slow to mount, follows a moment later. */
export const Gallery = memo(function Gallery({ product }) {
  const styles = useStyles();
  const settled = useSettled();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);

  const urls = product.imageUrls;
  const height = urls.length > 0 ? Math.round(Math.min(window.width * 0.72, window.height * 0.33)) : 140;
  const size = { width: window.width, height };
  const picture = (at) => (
    <Picture
      url={urls[at]}
      preview={at === 0 ? product.imageUrl : undefined}
      label={`${product.name}, picture ${at + 1} of ${urls.length}`}
      fit="contain"
      iconSize={56}
      style={size}
    />
  );
  return (
    <View style={size}>
      {picture(0)}
      {urls.length > 1 && settled && (
        <View style={styles.over}>
          <Carousel
            data={urls}
            loop={false}
            itemSize={size.width}
            style={size}
            onConfigurePanGesture={leaveVerticalSwipes}
            onSnapToItem={setIndex}
            renderItem={(item) => picture(item.index)}
          />
        </View>
      )}
      {urls.length > 1 && (
        <View style={styles.dots} aria-hidden>
          {urls.map((url, at) => (
            <View key={`${at}${url}`} style={[styles.dot, at === index && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  over: { position: 'absolute' },
  dots: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACE.xs,
    padding: SPACE.xs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colours.onBrand, opacity: 0.6 },
  currentDot: { width: 16, opacity: 1 },
}));
