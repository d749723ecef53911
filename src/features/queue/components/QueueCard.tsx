import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueItem } from '@/api/generated';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { formatCapacity, joinParts } from '@/lib/format';
import { colors, sizes, spacing } from '@/lib/theme';
import {
  Button,
  Card,
  Chip,
  Column,
  Icon,
  Row,
  SelectionMark,
  Text,
  Touchable,
} from '@/shared/components';

import { getAssignmentBlocker, isReadyToAssign } from '../assignability';

interface QueueCardProps {
  booking: QueueItem;
  selected: boolean;
  /** Without it, the card has no checkbox. */
  onToggle?: () => void;
  onAssign: () => void;
}

function NextStep({ booking, onAssign }: Pick<QueueCardProps, 'booking' | 'onAssign'>): ReactNode {
  const { t } = useTranslation();
  if (booking.status !== 'requested') return <StatusChip status={booking.status} />;
  const blocker = getAssignmentBlocker(booking);
  if (blocker) return <Chip tone="danger" label={t(`queue.blockers.${blocker}.label`)} />;
  return (
    <Button
      compact
      variant="secondary"
      requiresConnection
      label={t('queue.assign.action')}
      accessibilityLabel={t('queue.assign.actionFor', { reference: booking.reference })}
      onPress={onAssign}
    />
  );
}

export function QueueCard({ booking, selected, onToggle, onAssign }: QueueCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelectable = isReadyToAssign(booking);
  // In the list of bookings to assign, every card lacks a provider.
  const escalations = booking.escalations.filter((kind) => !onToggle || kind !== 'unassigned');
  return (
    <Card selected={selected} style={[styles.card, onToggle && styles.cardWithCheckbox]}>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={t('queue.batch.select', { reference: booking.reference })}
          aria-checked={selected}
          disabled={!isSelectable}
          onPress={onToggle}
          style={styles.checkbox}
        >
          {isSelectable ? (
            <SelectionMark kind="checkbox" selected={selected} />
          ) : (
            <Icon name="square" size={24} color={colors.disabled} />
          )}
        </Touchable>
      )}
      <Touchable
        onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}
        style={styles.summary}
      >
        <Text variant="bodyStrong">
          {joinParts(
            t(`common.serviceKinds.${booking.serviceKind}`),
            formatCapacity(booking.capacityKw),
          )}
        </Text>
        <Text variant="detail" color="textSecondary">
          {joinParts(booking.pincode, t(`common.slots.${booking.slot}`), booking.providerName)}
        </Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {joinParts(booking.reference, booking.customerName ?? t('queue.deletedAccount'))}
        </Text>
        {escalations.map((kind) => (
          <Row key={kind} gap="xs">
            <Icon name="alert-circle" size={14} color={colors.error} />
            <Text variant="detailStrong" color="error" fill>
              {t(`queue.escalations.${kind}.label`)}
            </Text>
          </Row>
        ))}
      </Touchable>
      <Column style={styles.nextStep}>
        <NextStep booking={booking} onAssign={onAssign} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: spacing.md },
  cardWithCheckbox: { paddingLeft: spacing.xs },
  checkbox: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
  nextStep: { maxWidth: '40%', marginLeft: spacing.sm },
});
