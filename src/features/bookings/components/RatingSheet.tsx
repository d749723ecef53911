import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { joinParts } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { Button, ErrorNotice, Sheet, Text, TextField } from '@/shared/components';

import { StarInput, type StarCount } from './StarRating';
import { useRateBooking } from '../hooks/useBookingActions';

const MAX_COMMENT_LENGTH = 500;

interface RatingSheetProps {
  booking: BookingDetail;
  /** The sheet stays mounted while closed, so that a typed comment is kept. */
  isOpen: boolean;
  onClose: () => void;
}

export function RatingSheet({ booking, isOpen, onClose }: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  const rating = useRateBooking(booking.id);
  const [stars, setStars] = useState<StarCount>();
  const [comment, setComment] = useState('');
  if (!isOpen) return null;

  const finishRating = (): void => {
    showToast(t('bookings.rating.done'));
    onClose();
  };
  const footer = (
    <>
      <ErrorNotice error={rating.error} />
      <Button
        requiresConnection
        label={t('bookings.rating.send')}
        disabled={!stars}
        loading={rating.isPending}
        onPress={() => stars && rating.mutate({ stars, comment }, { onSuccess: finishRating })}
      />
    </>
  );
  return (
    <Sheet
      title={t('bookings.rating.title')}
      subtitle={joinParts(booking.serviceName, booking.providerName)}
      footer={footer}
      onClose={onClose}
    >
      <StarInput value={stars} onChange={setStars} />
      <Text variant="bodyStrong" color="accentText" align="center">
        {stars ? t(`bookings.rating.meanings.${stars}`) : t('bookings.rating.hint')}
      </Text>
      <TextField
        multiline
        label={t('common.optional', { label: t('bookings.rating.comment') })}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Sheet>
  );
}
