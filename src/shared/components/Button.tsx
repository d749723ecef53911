import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '@/lib/connectivity';
import { colors, radii, shadows, sizes, spacing, tones, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'text',
  secondary: 'text',
  danger: 'error',
  link: 'accentText',
  dangerLink: 'error',
};

/** Says why the buttons above it are disabled. Renders nothing online. */
export function OfflineHint({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Text variant="detail" color="textMuted" align="center">
      {message ?? t('common.offline.action')}
    </Text>
  );
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For a button inside a card or a row. */
  compact?: boolean;
  /** Takes an equal share of a row. */
  fill?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /**
   * Disables the button offline. A full-size button then says why below itself, in these words
   * if they are a string. A compact one relies on the screen's offline banner.
   */
  requiresConnection?: boolean | string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const { requiresConnection } = props;
  const isBlockedOffline = Boolean(requiresConnection) && !isOnline;
  const isDisabled = Boolean(props.disabled) || isBlockedOffline;
  const isLink = variant === 'link' || variant === 'dangerLink';
  const isSmall = props.compact || isLink;
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const offlineMessage = typeof requiresConnection === 'string' ? requiresConnection : undefined;

  return (
    <Column gap="sm" fill={props.fill}>
      <Touchable
        aria-label={props.accessibilityLabel ?? props.label}
        aria-busy={props.loading}
        disabled={isDisabled || props.loading}
        onPress={() => props.onPress()}
        style={[
          styles.base,
          isSmall && styles.small,
          isLink ? styles.link : styles[isDisabled ? 'disabled' : variant],
        ]}
      >
        {props.loading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          props.icon && <Icon name={props.icon} size={18} color={colors[color]} />
        )}
        <Text
          variant={isSmall ? 'bodyStrong' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {props.label}
        </Text>
        {props.trailingIcon && <Icon name={props.trailingIcon} size={18} color={colors[color]} />}
      </Touchable>
      {isBlockedOffline && !isSmall && <OfflineHint message={offlineMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.buttonOutline },
  danger: { backgroundColor: tones.danger.fill },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.disabled },
});
