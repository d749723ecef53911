import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/lib/theme';

import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BackHeaderProps {
  title: string;
  action?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function BackHeader({ title, action, onBack }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        variant="square"
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Text role="heading" variant="section" align="center" numberOfLines={1} fill>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows this name's initial, with a smaller title. */
  avatarName?: string;
  action?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, subtitle, avatarName, action }: TabHeaderProps): ReactNode {
  return (
    <Row style={styles.tabHeader}>
      {avatarName ? <Avatar name={avatarName} /> : null}
      <Column fill gap="none">
        <Text role="heading" variant={avatarName ? 'section' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: sizes.touchTarget },
  tabHeader: { minHeight: sizes.touchTarget },
});
