/** Stands in for react-native-webview. A site that forbids framing shows the browser's error. */
export function PreviewWebView({ source, onLoadProgress }) {
  return (
    <iframe
      title={source.uri}
      src={source.uri}
      sandbox="allow-scripts allow-same-origin"
      style={{ flex: 1, border: 0, backgroundColor: 'white' }}
      onLoad={() => onLoadProgress({ nativeEvent: { progress: 1 } })}
    />
  );
}
