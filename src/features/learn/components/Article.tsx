import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentType } from '@/api/generated';
import { formatDate, toBusinessDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { colors, radii, spacing } from '@/lib/theme';
import { Column, Overline, Row, Text } from '@/shared/components';

import { estimateReadingMinutes, parseArticle, type ArticleBlock } from '../articleText';

const MARKER_SIZE = 26;

function Block({ kind, text, number }: ArticleBlock): ReactNode {
  if (kind === 'heading') {
    return (
      <Text role="heading" variant="section" style={styles.heading}>
        {text}
      </Text>
    );
  }
  const paragraph = (
    <Text selectable color="textSecondary" fill={kind !== 'paragraph'} style={styles.text}>
      {text}
    </Text>
  );
  if (kind === 'paragraph') return paragraph;
  return (
    <Row accessible gap="sm" align="flex-start">
      <View style={[styles.marker, kind === 'step' && styles.stepMarker]}>
        {kind === 'step' ? <Text variant="caption">{number}</Text> : <View style={styles.dot} />}
      </View>
      {paragraph}
    </Row>
  );
}

interface ArticleProps {
  type: ContentType;
  title: string;
  body: string;
  /** Absent in a preview. */
  publishedAt?: string;
  /** An image that fills its parent. */
  cover: ReactNode;
}

export function Article({ type, title, body, publishedAt, cover }: ArticleProps): ReactNode {
  const { t } = useTranslation();
  const details = joinParts(
    publishedAt && formatDate(toBusinessDate(publishedAt), 'withYear'),
    t('learn.readingTime', { minutes: estimateReadingMinutes(body) }),
  );
  return (
    <Column>
      {cover ? <View style={styles.cover}>{cover}</View> : null}
      <Column gap="xs">
        <Overline label={t(`learn.types.${type}`)} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {details}
        </Text>
      </Column>
      {parseArticle(body).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  heading: { marginTop: spacing.sm },
  text: { lineHeight: MARKER_SIZE },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  stepMarker: { backgroundColor: colors.accent },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.accentEdge },
});
