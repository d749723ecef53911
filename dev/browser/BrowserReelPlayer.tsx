import { useEffect, useRef, useState, type ReactNode } from 'react';

import { parseReelEvent, REEL_DOCUMENT, serializePlayback } from '@/adapters/reelDocument';
import type { ReelPlayerProps } from '@/adapters/types';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** Runs the phone's player page in an iframe, in place of the WebView. */
export function BrowserReelPlayer({ onEvent, ...playback }: ReelPlayerProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // A browser refuses to play sound before the first click.
  const isMuted = playback.isMuted || !navigator.userActivation.hasBeenActive;
  const message = serializePlayback({ ...playback, isMuted });

  useEffect(() => {
    if (isLoaded) frame.current?.contentWindow?.postMessage(message, window.origin);
  }, [isLoaded, message]);

  useEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow) onEvent(parseReelEvent(data));
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  return (
    <iframe
      ref={frame}
      title="Reel"
      tabIndex={-1}
      allow="autoplay"
      srcDoc={REEL_DOCUMENT + BRIDGE_SCRIPT}
      onLoad={() => setIsLoaded(true)}
      style={{ flex: 1, border: 0, pointerEvents: 'none' }}
    />
  );
}
