import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentResponse } from '@/api/generated';
import { formatRelativeDate, toBusinessDate } from '@/lib/dates';
import { Text } from '@/shared/components';

import { estimateReadingMinutes } from '../articleText';
import { ContentRow } from './ContentRow';
import { useOpenContent } from '../hooks/useContent';

/** A published item, which opens when pressed. */
export function ContentCard({ content }: { content: ContentResponse }): ReactNode {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { type, title, body, thumbUrl, publishedAt } = content;
  return (
    <ContentRow type={type} title={title} thumbUrl={thumbUrl} onPress={() => openContent(content)}>
      <Text variant="detail" color="textMuted">
        {type === 'tip'
          ? t('learn.readingTime', { minutes: estimateReadingMinutes(body ?? '') })
          : formatRelativeDate(toBusinessDate(publishedAt))}
      </Text>
    </ContentRow>
  );
}
