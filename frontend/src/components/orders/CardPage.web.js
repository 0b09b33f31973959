import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../ui/Button';

/** Browsers have no WebView, so the web build frames the same page. Some providers refuse to be framed. */
export function CardPage({ url, onMoved }) {
  const [theirs, setTheirs] = useState(false);
  function onLoad({ currentTarget: frame }) {
    // Another origin's document cannot be reached.
    const ours = frame.contentDocument !== null;
    setTheirs(!ours);
    onMoved({ ours });
  }
  return (
    <>
      <iframe title="Card payment" src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
      {theirs && <Button kind="link" label="Open in a new tab" onPress={() => Linking.openURL(url)} />}
    </>
  );
}
