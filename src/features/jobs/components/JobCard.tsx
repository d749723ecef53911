import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { JobListItem } from '@/api/generated';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { formatCapacity, joinParts } from '@/lib/format';
import { colors, spacing } from '@/lib/theme';
import { Card, Icon, Row, Text, Touchable } from '@/shared/components';

import { CustomerRating } from './CustomerRating';
import { SiteActions } from './SiteActions';

export function JobCard({ job }: { job: JobListItem }): ReactNode {
  const navigation = useNavigation();
  const { siteAccess, pincode } = job;
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { bookingId: job.id })}
        style={styles.summary}
      >
        <Row gap="sm">
          <Text variant="bodyStrong" fill>
            {joinParts(job.serviceName, formatCapacity(job.capacityKw))}
          </Text>
          <StatusChip status={job.status} />
        </Row>
        <Row gap="xs" align="flex-start">
          <Icon name="location-outline" size={17} color={colors.textMuted} />
          <Text variant="detail" color="textMuted" fill>
            {siteAccess ? `${siteAccess.address} ${pincode}` : joinParts(job.siteName, pincode)}
          </Text>
        </Row>
        {job.status === 'completed' && <CustomerRating rating={job.rating} />}
      </Touchable>
      {siteAccess && <SiteActions access={siteAccess} pincode={pincode} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
