import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
} from '@/shared/components';
import { useClientId } from '@/shared/hooks/useClientId';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { BookingField } from '../components/BookingField';
import { PhotosField } from '../components/PhotosField';
import { usePhotoAttachments } from '../hooks/usePhotoAttachments';
import { useCreateTicket } from '../hooks/useTickets';
import { formatSubject, ticketSchema, type TicketValues } from '../ticketSchema';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactNode {
  const { t } = useTranslation();
  const { subject = '', message = '', bookingId = null, chatMessageId } = route.params ?? {};
  const form = useForm<TicketValues>({
    resolver: standardSchemaResolver(ticketSchema),
    defaultValues: { subject: formatSubject(subject), message, bookingId },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { field: bookingField } = useController({ control: form.control, name: 'bookingId' });
  const attachments = usePhotoAttachments();
  const discardGuard = useDiscardGuard(isDirty || attachments.files.length > 0);
  const clientId = useClientId();
  const createTicket = useCreateTicket();

  const submit = createSubmitHandler(form, async (values) => {
    const body = { ...values, chatMessageId, photoIds: await attachments.uploadFiles() };
    const ticket = await createTicket.mutateAsync({ id: clientId.getId(body), ...body });
    showToast(t('support.form.sent'));
    discardGuard.allowLeaving();
    navigation.replace('TicketDetail', { ticketId: ticket.id });
  });

  return (
    <Screen
      header={<BackHeader title={t('support.newTicket')} />}
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Button
            requiresConnection
            label={t('support.form.submit')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {chatMessageId ? <Notice tone="info" message={t('support.form.chatAttached')} /> : null}
      <Card>
        <FormTextField
          control={form.control}
          name="subject"
          label={t('support.form.subject')}
          placeholder={t('support.form.subjectPlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('message')}
        />
        <FormTextField
          multiline
          control={form.control}
          name="message"
          label={t('support.form.message')}
          placeholder={t('support.form.messagePlaceholder')}
        />
      </Card>
      <Card>
        <BookingField
          bookingId={bookingField.value}
          onChange={bookingField.onChange}
          error={errors.bookingId?.message}
        />
        <PhotosField attachments={attachments} />
      </Card>
      {discardGuard.sheet}
    </Screen>
  );
}
