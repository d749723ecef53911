import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Column } from './Layout';
import { useAnnouncement } from './Notice';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="detailStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'error' : 'textMuted'}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, boxShadow: `0px 0px 0px 1px ${colors.text}` },
  invalid: { borderColor: colors.error },
  // The box shows the focus instead of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
