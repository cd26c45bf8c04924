import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../quickNoteServices';

export function HtmlWebView({ html, label, onMessage, ref }: HtmlViewProps) {
  const webViewRef = useRef<WebView>(null);
  // The system may end the page's process to free memory, after which the view is unusable.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () => setRestartCount((count) => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => webViewRef.current?.postMessage(data),
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      aria-label={label}
      source={{ html }}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // A URL outside the whitelist would be opened by the system instead of being refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      allowsLinkPreview={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      // The page scrolls its own content, and applies the system's font scale itself.
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
