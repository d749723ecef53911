import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/lib/theme';
import { Icon, Text, Touchable } from '@/shared/components';

import type { TabDefinition } from './routes';

// Five labels must share a 320-point row.
const MAX_LABEL_FONT_SCALE = 1.1;

export function TabBar(props: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { t } = useTranslation();
  const { state, navigation, insets } = props;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {props.tabs.map(({ name, icon, selectedIcon }, index) => {
        const isSelected = index === state.index;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Icon
                name={isSelected ? selectedIcon : icon}
                size={22}
                color={isSelected ? colors.text : colors.textMuted}
              />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.white,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  tile: {
    width: 52,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    // Android drops the corner radius of a view that gains its background later.
    overflow: 'hidden',
  },
  selectedTile: { backgroundColor: colors.accent },
});
