import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContentType } from '@/api/generated';
import { colors, radii, spacing } from '@/lib/theme';
import { Card, Column, IconTile, Overline, Text, UploadImage } from '@/shared/components';

import { CONTENT_ICONS } from '../contentIcons';
import { resolveThumbnailUrl } from '../mediaUrls';

const THUMBNAIL_SIZE = 68;

interface ContentRowProps {
  type: ContentType;
  title: string;
  thumbUrl?: string | null;
  /** For the admin's list, where a draft's thumbnail has no public URL. */
  thumbnailId?: string | null;
  onPress: () => void;
  /** The line below the title. */
  children: ReactNode;
}

function Thumbnail({ type, thumbUrl, thumbnailId }: ContentRowProps): ReactNode {
  if (thumbnailId) {
    return <UploadImage uploadId={thumbnailId} size="thumbnail" label="" style={styles.image} />;
  }
  if (!thumbUrl) return <IconTile name={CONTENT_ICONS[type]} size={THUMBNAIL_SIZE} />;
  const uri = resolveThumbnailUrl(thumbUrl);
  return <Image source={uri} recyclingKey={uri} accessibilityLabel="" style={styles.image} />;
}

export function ContentRow(props: ContentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={props.onPress} style={styles.card}>
      <Column aria-hidden>
        <Thumbnail {...props} />
      </Column>
      <Column fill gap="none">
        <Overline label={t(`learn.types.${props.type}`)} />
        <Text variant="bodyStrong" numberOfLines={3}>
          {props.title}
        </Text>
        {props.children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
});
