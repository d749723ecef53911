import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem, ProviderCandidate } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { ApiError } from '@/lib/errors';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { Button, EmptyState, ErrorNotice, QueryContent, Sheet } from '@/shared/components';

import { CandidateCard } from './CandidateCard';
import { useAssignBooking } from '../hooks/useDispatchActions';
import { useBookingProviders } from '../hooks/useQueue';

interface AssignSheetProps {
  booking: BookingListItem;
  onClose: () => void;
}

/** After such a refusal, no other choice of provider would succeed. */
function isBookingConflict(error: Error | null): boolean {
  return error instanceof ApiError && error.status === 409 && !error.fields.providerId;
}

/** The first-ranked provider is preselected, so an assignment takes two or three taps. */
export function AssignSheet({ booking, onClose }: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  // A live update must not change what the server is told that this admin saw.
  const [expectedProviderId] = useState(booking.providerId);
  const [chosenId, setChosenId] = useState<string>();
  const query = useBookingProviders(booking.id);
  const assignment = useAssignBooking(booking.id);
  const candidates = query.data?.items.filter(({ userId }) => userId !== expectedProviderId) ?? [];
  const selected = candidates.find(({ userId }) => userId === chosenId) ?? candidates[0];
  // A new ranking must not move the selection while the admin reaches for the button.
  if (selected && selected.userId !== chosenId) setChosenId(selected.userId);

  const assignProvider = ({ userId, businessName }: ProviderCandidate): void => {
    const finishAssignment = (): void => {
      playSuccessHaptic();
      showToast(t('queue.assign.done', { reference: booking.reference, provider: businessName }));
      onClose();
    };
    assignment.mutate({ providerId: userId, expectedProviderId }, { onSuccess: finishAssignment });
  };

  const footer = (
    <>
      <ErrorNotice error={assignment.error} />
      {selected && !isBookingConflict(assignment.error) ? (
        <Button
          requiresConnection
          label={t('queue.assign.confirm', { provider: selected.businessName })}
          loading={assignment.isPending}
          onPress={() => assignProvider(selected)}
        />
      ) : (
        <Button variant="secondary" label={t('common.goBack')} onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet
      title={t(expectedProviderId ? 'queue.assign.reassignTitle' : 'queue.assign.title')}
      subtitle={t(`queue.assign.subtitle.${booking.slot}`, {
        pincode: booking.pincode,
        date: formatDate(booking.date, 'shortWithWeekday'),
      })}
      footer={footer}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {() =>
          candidates.length === 0 ? (
            <EmptyState
              icon="map-outline"
              title={t(expectedProviderId ? 'queue.assign.noOther' : 'queue.assign.none')}
              message={t('queue.assign.noneHint', { pincode: booking.pincode })}
            />
          ) : (
            candidates.map((candidate) => (
              <CandidateCard
                key={candidate.userId}
                candidate={candidate}
                detail={
                  candidate.siteVisitCount > 0
                    ? t('queue.assign.servedSite', { count: candidate.siteVisitCount })
                    : t('providers.years', { count: candidate.experienceYears })
                }
                selected={candidate === selected}
                onPress={() => setChosenId(candidate.userId)}
              />
            ))
          )
        }
      </QueryContent>
    </Sheet>
  );
}
