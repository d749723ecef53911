import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentResponse } from '@/api/generated';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Icon, Text, Touchable } from '@/shared/components';

import { useOpenContent } from '../hooks/useContent';
import { resolveThumbnailUrl } from '../mediaUrls';

export const REEL_TILE_ASPECT_RATIO = 0.7;

export function PlayBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon name="play" />
    </View>
  );
}

/** Fills the width of its parent. */
export function ReelTile({ reel }: { reel: ContentResponse }): ReactNode {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  return (
    <Touchable
      aria-label={t('learn.reels.open', { title: reel.title })}
      onPress={() => openContent(reel)}
      style={styles.tile}
    >
      {reel.thumbUrl && (
        <Image
          source={resolveThumbnailUrl(reel.thumbUrl)}
          recyclingKey={reel.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[colors.transparent, colors.photoOverlay, colors.cardDark]}
        locations={[0, 0.4, 1]}
        style={styles.caption}
      >
        <Text variant="detailStrong" color="white" numberOfLines={3}>
          {reel.title}
        </Text>
      </LinearGradient>
      <PlayBadge />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: REEL_TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.dividerOnDark,
  },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.md,
    paddingTop: spacing.xxxl,
  },
});
