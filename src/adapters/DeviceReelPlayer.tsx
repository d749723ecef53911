import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/lib/theme';

import { parseReelEvent, REEL_DOCUMENT, serializePlayback } from './reelDocument';
import type { ReelPlayerProps } from './types';

const SOURCE = { html: REEL_DOCUMENT };
// WebView opens an origin outside this list in another app, without asking the guard below.
const ALL_ORIGINS = ['*'];

export function DeviceReelPlayer({ onEvent, ...playback }: ReelPlayerProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const message = serializePlayback(playback);
  const reportFailure = (): void => onEvent({ type: 'status', status: 'failed' });

  useEffect(() => {
    if (isLoaded) webView.current?.postMessage(message);
  }, [isLoaded, message]);

  return (
    <WebView
      ref={webView}
      source={SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onLoad={() => setIsLoaded(true)}
      onMessage={({ nativeEvent }) => onEvent(parseReelEvent(nativeEvent.data))}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: colors.black } });
