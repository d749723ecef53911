import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ContentResponse } from '@/api/generated';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Column, Text, Touchable } from '@/shared/components';

import { ReelVideo } from './ReelVideo';
import { resolveMediaUrl, resolveThumbnailUrl } from '../mediaUrls';

const COLLAPSED_CAPTION_LINES = 2;
const EXPANDED_CAPTION_LINES = 12;

interface ReelPageProps {
  reel: ContentResponse;
  height: number;
  /** Only the current page holds a player. */
  isCurrent: boolean;
  isMuted: boolean;
}

export function ReelPage({ reel, height, isCurrent, isMuted }: ReelPageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [progress, setProgress] = useState(0);
  const [isCaptionExpanded, setIsCaptionExpanded] = useState(false);
  const poster = reel.thumbUrl && (
    <Image
      source={resolveMediaUrl(reel.thumbUrl)}
      placeholder={resolveThumbnailUrl(reel.thumbUrl)}
      placeholderContentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { height }]}>
      {isCurrent && reel.mediaUrl ? (
        <ReelVideo
          url={resolveMediaUrl(reel.mediaUrl)}
          isMuted={isMuted}
          poster={poster}
          onProgress={setProgress}
        />
      ) : (
        poster
      )}
      <LinearGradient
        colors={[colors.transparent, colors.photoOverlay, colors.black]}
        locations={[0, 0.3, 1]}
        style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}
      >
        <Column gap="none" style={styles.caption}>
          <Text role="heading" variant="section" color="white" numberOfLines={3}>
            {reel.title}
          </Text>
          {reel.body ? (
            <Touchable
              aria-expanded={isCaptionExpanded}
              disabled={!isCurrent}
              onPress={() => setIsCaptionExpanded(!isCaptionExpanded)}
              style={styles.body}
            >
              <Text
                variant="detail"
                color="white"
                numberOfLines={isCaptionExpanded ? EXPANDED_CAPTION_LINES : COLLAPSED_CAPTION_LINES}
              >
                {reel.body}
              </Text>
            </Touchable>
          ) : null}
        </Column>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${progress * 100}%` }]} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'flex-end' },
  footer: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: 48 },
  // Clears the pager's buttons.
  caption: { paddingRight: sizes.touchTarget + spacing.md },
  body: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 3, borderRadius: radii.round, backgroundColor: colors.dividerOnDark },
  progress: { height: 3, borderRadius: radii.round, backgroundColor: colors.accent },
});
