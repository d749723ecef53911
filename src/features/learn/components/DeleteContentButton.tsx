import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminContentResponse } from '@/api/generated';
import { Button, ConfirmSheet } from '@/shared/components';

import { useDeleteContent } from '../hooks/useAdminContent';

interface DeleteContentButtonProps {
  content: AdminContentResponse;
  onDeleted: () => void;
}

export function DeleteContentButton({ content, onDeleted }: DeleteContentButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteContent(content.id, onDeleted);
  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash-outline"
        label={t('learn.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('learn.editor.deleteTitle')}
          message={t('learn.editor.deleteMessage', { title: content.title })}
          confirmLabel={t('common.delete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
