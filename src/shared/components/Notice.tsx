import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/lib/errors';
import { radii, spacing, tones } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const satisfies Record<string, IconName>;

/** Reads `message` aloud when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

interface NoticeProps {
  tone: keyof typeof ICONS;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

export function Notice({ tone, message, children }: NoticeProps): ReactNode {
  const { fill, text } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row gap="sm" align="flex-start" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={ICONS[tone]} size={18} color={text} />
      <Column fill gap="none" align="flex-start">
        <Text role={isError ? 'alert' : undefined} variant="detailStrong" style={{ color: text }}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

/** Shows a failed call's error, or a form's root message. Renders nothing without one. */
export function ErrorNotice({ error }: { error: Error | string | null | undefined }): ReactNode {
  if (!error) return null;
  return (
    <Notice tone="danger" message={typeof error === 'string' ? error : getErrorMessage(error)} />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.button },
});
