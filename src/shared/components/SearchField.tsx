import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, spacing } from '@/lib/theme';

import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, useTextStyle } from './Text';
import { Touchable } from './Touchable';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const font = { ...useTextStyle('body'), lineHeight: undefined };
  return (
    <View style={fieldStyles.box}>
      <Icon name="search-outline" color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[font, fieldStyles.input]}
      />
      {value ? (
        <Touchable
          aria-label={t('common.clearSearch')}
          hitSlop={spacing.md}
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" color={colors.textMuted} />
        </Touchable>
      ) : null}
    </View>
  );
}
