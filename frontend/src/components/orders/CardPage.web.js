/** Browsers have no WebView, so the web build frames the same page. */
export function CardPage({ url, onMoved }) {
  return <iframe title="Card payment" src={url} onLoad={onMoved} style={{ flex: 1, border: 0 }} />;
}
