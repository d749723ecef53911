import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'round' | 'square' | 'accent' | 'overlay';
  disabled?: boolean;
  badge?: ReactNode;
}

export function IconButton({ variant = 'round', ...props }: IconButtonProps): ReactNode {
  const enabledColor = variant === 'overlay' ? colors.white : colors.text;
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[
        styles.base,
        styles[variant],
        props.disabled && variant !== 'overlay' && styles.disabled,
      ]}
    >
      <Icon name={props.icon} size={22} color={props.disabled ? colors.textMuted : enabledColor} />
      {props.badge && <View style={styles.badge}>{props.badge}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.card,
  },
  round: { backgroundColor: colors.card },
  square: { backgroundColor: colors.card, borderRadius: radii.button },
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.photoOverlay },
  disabled: { backgroundColor: colors.disabled },
  badge: { position: 'absolute', top: 0, right: 0 },
});
