import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, IconButton, PhotoSourceSheet } from '@/shared/components';
import { useClientId } from '@/shared/hooks/useClientId';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { usePhotoAttachments } from '../hooks/usePhotoAttachments';
import { useCreateReply } from '../hooks/useTickets';
import { MAX_MESSAGE_LENGTH } from '../ticketSchema';
import { DraftPhotos } from './AttachedPhotos';
import { MessageComposer } from './MessageComposer';

export function ReplyForm({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const attachments = usePhotoAttachments();
  const discardGuard = useDiscardGuard(text.trim() !== '' || attachments.files.length > 0);
  const clientId = useClientId();
  const createReply = useCreateReply(ticketId);
  const sending = useMutation({
    mutationFn: async (message: string) => {
      const body = { message, photoIds: await attachments.uploadFiles() };
      await createReply.mutateAsync({ id: clientId.getId(body), ...body });
    },
    onSuccess: (_, message) => {
      // Keeps whatever was typed while the message was being sent.
      setText((current) => current.replace(message, ''));
      attachments.clearFiles();
      clientId.reset();
    },
  });
  const needsText = attachments.files.length > 0 && !text.trim();

  return (
    <>
      <ErrorNotice error={sending.error} />
      <DraftPhotos attachments={attachments} />
      <MessageComposer
        label={t('support.detail.reply')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_MESSAGE_LENGTH}
        hint={needsText ? t('support.photos.needsText') : undefined}
        isSending={sending.isPending}
        onSend={() => sending.mutate(text)}
        leading={
          <IconButton
            icon="camera-outline"
            label={t('support.photos.add')}
            disabled={attachments.isFull || sending.isPending}
            onPress={() => setIsPickingPhoto(true)}
          />
        }
      />
      {isPickingPhoto && (
        <PhotoSourceSheet
          title={t('support.photos.add')}
          onPick={attachments.addFile}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
      {discardGuard.sheet}
    </>
  );
}
