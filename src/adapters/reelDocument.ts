import { colors } from '@/lib/theme';

import type { ReelEvent, ReelPlayback } from './types';

/**
 * The page that plays a reel. It is a constant: the URL arrives in a JSON message and is assigned
 * to `video.src`, so no content is ever parsed as markup or script.
 */
export const REEL_DOCUMENT = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; media-src https: http:; style-src 'unsafe-inline'; script-src 'unsafe-inline'">
<title>Reel</title>
<style>
  body { margin: 0; background: ${colors.black}; }
  video { position: fixed; width: 100%; height: 100%; object-fit: contain; }
</style>
<video loop playsinline preload="auto"></video>
<script>
  const video = document.querySelector('video');
  const postEvent = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));
  const postStatus = (status) => postEvent({ type: 'status', status });

  video.onwaiting = () => postStatus('loading');
  video.oncanplay = video.onplaying = () => postStatus('ready');
  video.onerror = () => postStatus('failed');
  video.ontimeupdate = () =>
    postEvent({ type: 'progress', fraction: video.currentTime / video.duration || 0 });

  function applyPlayback({ data }) {
    const { url, isPlaying, isMuted } = JSON.parse(data);
    if (video.getAttribute('src') !== url) video.src = url;
    video.muted = isMuted;
    if (!isPlaying) return video.pause();
    // pause() rejects a pending play() with an AbortError.
    video.play().catch(({ name }) => name === 'AbortError' || postStatus('failed'));
  }

  // iOS dispatches the message on window and Android on document; capturing receives both.
  window.addEventListener('message', applyPlayback, true);
</script>
</html>`;

export function serializePlayback(playback: ReelPlayback): string {
  return JSON.stringify(playback);
}

export function parseReelEvent(message: string): ReelEvent {
  return JSON.parse(message) as ReelEvent;
}
