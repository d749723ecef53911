import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SiteCounts } from '@/api/generated';
import { formatNumber } from '@/lib/format';
import { sizes } from '@/lib/theme';
import { Button, Card, Divider, Row, Text, Touchable } from '@/shared/components';

const FILTERS = ['overdue', 'booked', 'issues'] as const;

export function SiteSummary({ counts }: { counts: SiteCounts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="xs" align="flex-start">
        {FILTERS.map((filter) => (
          <Touchable
            key={filter}
            style={styles.count}
            onPress={() => navigation.navigate('Sites', { filter })}
          >
            <Text
              variant="heading"
              align="center"
              color={filter === 'overdue' && counts.overdue > 0 ? 'error' : 'text'}
            >
              {formatNumber(counts[filter])}
            </Text>
            <Text variant="detail" align="center" color="textMuted">
              {t(`sites.filters.${filter}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {counts.due > 0 && (
        <>
          <Divider />
          <Row>
            <Text fill variant="bodyStrong">
              {t('home.dueSites', { count: counts.due, number: formatNumber(counts.due) })}
            </Text>
            <Button
              compact
              requiresConnection
              variant="secondary"
              label={t('home.bookAllDue')}
              onPress={() => navigation.navigate('BookService', { allDue: true })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flex: 1, minHeight: sizes.touchTarget } });
