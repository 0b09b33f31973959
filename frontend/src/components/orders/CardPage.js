import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { SERVER_URL } from '../../constants/server';
import { PALETTES } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Skeleton } from '../layout/Skeleton';
import { EmptyState } from '../layout/States';

// The library hands any address outside this list to another app, so all come to `mayLoad` instead.
const EVERY_ORIGIN = ['*'];
const MOST_RESTARTS = 2;

const isOurs = (url) => url.toLowerCase().startsWith(`${SERVER_URL.toLowerCase()}/`);

/**
 * The provider's page, and any bank's that it leads to. It is given no headers, so no token can follow a redirect.
 * `onMoved({ ours })` is only a hint to read the order: Android misses redirects and form posts.
 */
export function CardPage({ url, onMoved }) {
  const styles = useStyles();
  const [restarts, setRestarts] = useState(0);
  const [failed, setFailed] = useState(false);
  const [theirs, setTheirs] = useState(false);

  function restart(count) {
    setRestarts(count);
    setFailed(count > MOST_RESTARTS);
    setTheirs(false);
  }
  if (failed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title="The card page didn’t load"
        message="Your order is saved. If you had already paid, it will show that in a moment."
        action="Try again"
        onPress={() => restart(0)}
      />
    );
  }

  function mayLoad({ url: next, isTopFrame }) {
    if (isOurs(next) || /^(https|about):/i.test(next)) return true;
    if (isTopFrame === false) return /^(data|blob):/i.test(next);
    if (/^http:/i.test(next)) setFailed(true);
    return false;
  }
  function onLoadEnd({ nativeEvent }) {
    const ours = isOurs(nativeEvent.url ?? url);
    setTheirs(!ours);
    onMoved({ ours });
  }
  // A WebView whose process has died cannot be used again, so it is replaced.
  const onProcessDeath = () => restart(restarts + 1);

  return (
    <WebView
      key={restarts}
      testID="card-page"
      source={{ uri: url }}
      style={theirs ? styles.paper : styles.page}
      incognito
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      startInLoadingState
      renderLoading={() => (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <Skeleton shape="form" />
        </View>
      )}
      onLoadEnd={onLoadEnd}
      onError={() => setFailed(true)}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && setFailed(true)}
      onContentProcessDidTerminate={onProcessDeath}
      onRenderProcessGone={onProcessDeath}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.page },
  // A bank's page that sets no background has black text.
  paper: { backgroundColor: PALETTES.light.page },
}));
