import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentResult, QueueItem } from '@/api/generated';
import { joinParts } from '@/lib/format';
import {
  Button,
  Column,
  ErrorNotice,
  IconTile,
  ListRow,
  QueryContent,
  Sheet,
  Text,
  useAnnouncement,
} from '@/shared/components';

import { CandidateCard } from './CandidateCard';
import { SheetChoice } from './SheetChoice';
import { useAssignBookings } from '../hooks/useDispatchActions';
import { useBatchProviders } from '../hooks/useQueue';

interface ProviderChoicesProps {
  bookingIds: string[];
  /** Null gives each booking its own first-ranked provider. */
  providerId: string | null;
  onChange: (providerId: string | null) => void;
}

function ProviderChoices({ bookingIds, providerId, onChange }: ProviderChoicesProps): ReactNode {
  const { t } = useTranslation();
  const query = useBatchProviders(bookingIds);
  return (
    <>
      <SheetChoice selected={providerId === null} onPress={() => onChange(null)}>
        <IconTile name="flash-outline" />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t('queue.batch.bestMatch')}</Text>
          <Text variant="detail" color="textMuted">
            {t('queue.batch.bestMatchHint')}
          </Text>
        </Column>
      </SheetChoice>
      <QueryContent query={query}>
        {({ items }) =>
          items.map((candidate) => (
            <CandidateCard
              key={candidate.userId}
              candidate={candidate}
              detail={t('queue.batch.covers', {
                covered: candidate.coveredBookingCount,
                total: bookingIds.length,
              })}
              selected={candidate.userId === providerId}
              onPress={() => onChange(candidate.userId)}
            />
          ))
        }
      </QueryContent>
    </>
  );
}

/** Refusals come first, because they still need the admin. */
function ResultRows(props: { bookings: QueueItem[]; results: AssignmentResult[] }): ReactNode {
  const refused = props.results.filter(({ refusal }) => refusal);
  const assigned = props.results.filter(({ refusal }) => !refusal);
  return [...refused, ...assigned].map(({ bookingId, providerName, refusal }) => {
    const booking = props.bookings.find(({ id }) => id === bookingId);
    return (
      <ListRow
        key={bookingId}
        icon={refusal ? 'alert-circle-outline' : 'checkmark'}
        tone={refusal ? 'danger' : 'success'}
        title={joinParts(booking?.reference, booking?.pincode)}
        subtitle={refusal ?? providerName}
      />
    );
  });
}

export function BatchAssignSheet(props: { bookings: QueueItem[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { bookings, onClose } = props;
  const [providerId, setProviderId] = useState<string | null>(null);
  const assignment = useAssignBookings();
  const bookingIds = bookings.map(({ id }) => id);
  const results = assignment.data?.results;
  const summary =
    results &&
    t('queue.batch.summary', {
      assigned: results.filter(({ refusal }) => !refusal).length,
      total: results.length,
    });
  useAnnouncement(summary);

  if (results && summary) {
    const footer = <Button label={t('common.done')} onPress={onClose} />;
    return (
      <Sheet title={summary} footer={footer} onClose={onClose}>
        <ResultRows bookings={bookings} results={results} />
      </Sheet>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={assignment.error} />
      <Button
        requiresConnection
        label={t('queue.batch.confirm', { count: bookings.length })}
        loading={assignment.isPending}
        onPress={() => assignment.mutate({ bookingIds, providerId })}
      />
    </>
  );
  return (
    <Sheet
      title={t('queue.batch.title')}
      subtitle={t('queue.batch.selected', { count: bookings.length })}
      footer={footer}
      onClose={onClose}
    >
      <ProviderChoices bookingIds={bookingIds} providerId={providerId} onChange={setProviderId} />
    </Sheet>
  );
}
