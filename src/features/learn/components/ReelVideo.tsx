import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import type { ReelEvent, ReelStatus } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import { probeServer, useIsOnline } from '@/lib/connectivity';
import { REQUEST_TIMEOUT_MS } from '@/lib/http';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Button, Column, Icon, Text, useAnnouncement } from '@/shared/components';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

import { PlayBadge } from './ReelTile';

interface ReelVideoProps {
  url: string;
  isMuted: boolean;
  /** Shown until the first frame. It fills its parent. */
  poster: ReactNode;
  onProgress?: (fraction: number) => void;
}

function PlaybackFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t(isOnline ? 'learn.reels.failedTitle' : 'common.offline.title');
  useAnnouncement(title);
  return (
    <Column style={styles.failure}>
      <Column align="center" gap="xs">
        <Icon
          name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
          size={36}
          color={colors.accent}
        />
        <Text role={isOnline ? 'alert' : 'status'} variant="section" color="white" align="center">
          {title}
        </Text>
        <Text color="textMutedOnDark" align="center">
          {t(isOnline ? 'learn.reels.failedMessage' : 'learn.reels.offlineMessage')}
        </Text>
      </Column>
      <Button label={t('common.tryAgain')} onPress={isOnline ? onRetry : probeServer} />
    </Column>
  );
}

/** One attempt to play, from loading until it fails or is unmounted. */
function Playback(props: ReelVideoProps & { onFailure: () => void }): ReactNode {
  const { url, isMuted, poster, onProgress, onFailure } = props;
  const { t } = useTranslation();
  const { ReelPlayer } = getAdapters();
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<ReelStatus>('loading');
  const [hasFrame, setHasFrame] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = isScreenActive && !isPaused;
  const isWaiting = isPlaying && status === 'loading';

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(onFailure, REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, onFailure]);

  const handleEvent = (event: ReelEvent): void => {
    if (event.type === 'progress') return onProgress?.(event.fraction);
    if (event.status === 'failed') return onFailure();
    if (event.status === 'ready') setHasFrame(true);
    setStatus(event.status);
  };

  if (!isOnline && !hasFrame) {
    return (
      <>
        {poster}
        <PlaybackFailure onRetry={probeServer} />
      </>
    );
  }
  return (
    <>
      <View aria-hidden style={styles.player}>
        <ReelPlayer url={url} isPlaying={isPlaying} isMuted={isMuted} onEvent={handleEvent} />
      </View>
      {!hasFrame && poster}
      <Pressable
        role="button"
        aria-label={t(isPaused ? 'learn.reels.play' : 'learn.reels.pause')}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.center}
      >
        {isPaused && <PlayBadge />}
      </Pressable>
      {isWaiting && (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
        </View>
      )}
    </>
  );
}

/** Plays while mounted and visible. A tap pauses it. Fills its parent. */
export function ReelVideo(props: ReelVideoProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = useCallback(() => setHasFailed(true), []);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) setHasFailed(false);
      }),
    [],
  );

  return (
    <View style={styles.center}>
      {hasFailed ? (
        <>
          {props.poster}
          <PlaybackFailure onRetry={() => setHasFailed(false)} />
        </>
      ) : (
        <Playback {...props} onFailure={markFailed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  player: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  spinner: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
  failure: {
    maxWidth: 320,
    margin: sizes.gutter,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.cardDark,
  },
});
