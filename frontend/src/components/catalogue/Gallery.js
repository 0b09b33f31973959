import { memo, useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { fits } from '#rules/options';
import { picturesFor } from '#rules/pictures';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useSettled } from '../../hooks/ui/useSettled';
import { sameData } from '../../utils/changes';
import { Picture } from '../ui/Picture';

/** Lets the page scroll when a swipe over the pictures is mostly vertical. */
function leaveVerticalSwipes(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

/** The first picture shows at once; the carousel, which is slow to mount, follows a moment later. */
export const Slides = memo(function Slides({ name, urls, preview }) {
  const styles = useStyles();
  const settled = useSettled();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);

  const height = urls.length > 0 ? Math.round(Math.min(window.width * 0.72, window.height * 0.33)) : 140;
  const size = { width: window.width, height };
  const picture = (at) => (
    <Picture
      url={urls[at]}
      preview={at === 0 ? preview : undefined}
      label={`${name}, picture ${at + 1} of ${urls.length}`}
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
}, sameData);

/** The product's pictures for the chosen colour. They change just after its chip has answered the tap. */
export function Gallery({ product, choice: latest }) {
  const choice = useDeferredValue(latest);
  const pictures = product.imageUrls.map((url, at) => ({ url, colour: product.imageColours?.[at] }));
  const urls = picturesFor(pictures, choice).map(({ url }) => url);
  const pictured =
    urls[0] === product.imageUrls[0] ? product : product.variants.find((variant) => fits(variant, choice));
  return <Slides key={urls.join()} name={product.name} urls={urls} preview={pictured?.imageUrl} />;
}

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
