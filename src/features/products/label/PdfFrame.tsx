import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { VIEWER_MESSAGES } from './buildViewerPage';
import type { PdfFrameProps } from './PdfFrameProps';

export function PdfFrame({ html, title, onMessage }: PdfFrameProps): ReactNode {
  const reportFailure = (): void => onMessage(VIEWER_MESSAGES.failed);
  return (
    <WebView
      aria-label={title}
      // Inline HTML requires the wildcard. The page has no links and its policy blocks requests.
      originWhitelist={['*']}
      source={{ html }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
