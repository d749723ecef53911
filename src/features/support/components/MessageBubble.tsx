import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '@/lib/theme';
import { Column, Text } from '@/shared/components';

interface MessageBubbleProps {
  isOwn: boolean;
  body?: string;
  /** Below the bubble, such as the author and the time. */
  caption?: string;
  /** Inside the bubble, below the body. */
  children?: ReactNode;
}

export function MessageBubble({ isOwn, body, caption, children }: MessageBubbleProps): ReactNode {
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Column gap="sm" style={[styles.bubble, isOwn && styles.own]}>
        {body ? <Text selectable>{body}</Text> : null}
        {children}
      </Column>
      {caption ? (
        <Text variant="detail" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  own: { backgroundColor: colors.accent },
  caption: { paddingHorizontal: spacing.sm },
});
