import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/lib/theme';
import { Icon, Row, Text } from '@/shared/components';

/** One line of a service's inclusions or of a report's checklist. */
export function CheckedItem({ label, ok = true }: { label: string; ok?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <Row style={styles.icon}>
        <Icon
          name={ok ? 'checkmark' : 'alert-circle'}
          size={18}
          color={ok ? colors.success : colors.error}
        />
      </Row>
      <Text fill>{ok ? label : t('bookings.report.notFine', { item: label })}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
