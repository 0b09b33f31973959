import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { EmptyState, Skeleton } from '../layout/States';

/** The processor's page. `onMoved` is only a hint to read the order: Android misses redirects and form posts. */
export function CardPage({ url, onMoved }) {
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  if (failed) {
    const retry = () => {
      setFailed(false);
      setAttempt(attempt + 1);
    };
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title="The card page didn’t load"
        message="Your order is saved, and it can only be charged once."
        action="Try again"
        onPress={retry}
      />
    );
  }
  return (
    <WebView
      key={attempt}
      testID="card-page"
      source={{ uri: url }}
      incognito
      startInLoadingState
      renderLoading={() => <Skeleton heights={[56, 56, 56]} />}
      onLoadEnd={onMoved}
      onError={() => setFailed(true)}
    />
  );
}
