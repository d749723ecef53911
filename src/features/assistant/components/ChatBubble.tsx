import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ChatMessageResponse } from '@/api/generated';
import { MessageBubble } from '@/features/support/components/MessageBubble';
import { colors, spacing } from '@/lib/theme';
import { Button, Column, Divider, Row, Text } from '@/shared/components';

interface ChatBubbleProps {
  message: ChatMessageResponse;
  /** For an answer, the question that it answers. */
  question: string | undefined;
}

export function ChatBubble({ message, question }: ChatBubbleProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (message.role === 'user') return <MessageBubble isOwn body={message.body} />;

  const openTicket = (): void =>
    navigation.navigate('NewTicket', {
      subject: question,
      message: t('assistant.ticketMessage'),
      chatMessageId: message.id,
    });
  return (
    <MessageBubble isOwn={false} body={message.body}>
      <Column gap="none" style={styles.footer}>
        <Divider />
        <Row wrap justify="flex-end">
          {message.source ? (
            <Text variant="detail" color="textMuted" fill style={styles.source}>
              {t('assistant.source', { source: message.source })}
            </Text>
          ) : null}
          <Button variant="link" label={t('assistant.talkToSupport')} onPress={openTicket} />
        </Row>
      </Column>
    </MessageBubble>
  );
}

/** The question that is being answered. */
export function PendingExchange({ question }: { question: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MessageBubble isOwn body={question} />
      <MessageBubble isOwn={false}>
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <Text color="textMuted">{t('assistant.answering')}</Text>
        </Row>
      </MessageBubble>
    </>
  );
}

const styles = StyleSheet.create({
  // The link's own touch target supplies the space below it.
  footer: { marginBottom: -spacing.sm },
  // At a large font scale, the link wraps below the source instead of squeezing it.
  source: { minWidth: 72, paddingVertical: spacing.sm },
});
