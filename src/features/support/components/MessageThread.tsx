import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';

import { formatRelativeDate, toBusinessDate } from '@/lib/dates';
import type { PagedQuery } from '@/lib/queries';
import { colors, sizes, spacing } from '@/lib/theme';
import { Column, QueryFallback, RefreshFailure, Text } from '@/shared/components';

import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadMessage {
  id: string;
  createdAt: string;
}

interface MessageThreadProps<Message> {
  /** Its messages are sorted newest first. */
  query: PagedQuery<Message>;
  renderMessage: (message: Message, olderMessage: Message | undefined) => ReactNode;
  /** Above the oldest message. */
  start?: ReactNode;
  /** Below the newest message. */
  end?: ReactNode;
  empty?: ReactElement;
}

/** The messages of a ticket or of the assistant chat, under a heading for each day. */
export function MessageThread<Message extends ThreadMessage>({
  query,
  ...props
}: MessageThreadProps<Message>): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Message>>(null);
  const messages = query.data ?? [];
  const newestId = messages[0]?.id;
  const hasEnd = Boolean(props.end);

  // Without this, a message sent while scrolled up would appear off screen.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [newestId, hasEnd]);

  if (messages.length === 0 && !hasEnd) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {query.data ? props.empty : <QueryFallback query={query} skeleton={<ThreadSkeleton />} />}
      </ScrollView>
    );
  }

  const renderRow = (message: Message, olderMessage: Message | undefined): ReactElement => {
    const date = toBusinessDate(message.createdAt);
    const startsDay = !olderMessage || toBusinessDate(olderMessage.createdAt) !== date;
    return (
      <Column>
        {startsDay && (
          <Text variant="detail" color="textMuted" align="center">
            {formatRelativeDate(date)}
          </Text>
        )}
        {props.renderMessage(message, olderMessage)}
      </Column>
    );
  };
  const fetchOlderMessages = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  // An inverted list keeps the newest message in view when the keyboard opens. FlashList has none.
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, messages[index + 1])}
      ListHeaderComponent={
        <Column>
          {props.end}
          <RefreshFailure query={query} />
        </Column>
      }
      ListFooterComponent={
        <Column>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
          )}
          {!query.hasNextPage && props.start}
        </Column>
      }
      onEndReached={fetchOlderMessages}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.invertedContent]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
  // Starts a short thread at the top of the screen.
  invertedContent: { flexGrow: 1, justifyContent: 'flex-end' },
});
