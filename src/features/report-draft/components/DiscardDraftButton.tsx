import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/shared/components';

import { deleteDraft } from '../draftStore';

export function DiscardDraftButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardDraft = (): void => {
    setIsConfirming(false);
    navigation.goBack();
    void deleteDraft(bookingId);
  };
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('jobs.report.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('jobs.report.discardTitle')}
          message={t('jobs.report.discardMessage')}
          confirmLabel={t('jobs.report.discard')}
          cancelLabel={t('jobs.report.keepDraft')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
