import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderDetail } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { ConfirmSheet, ReasonSheet } from '@/shared/components';

import { useProviderDecision, type Decision } from '../hooks/useProviders';

const SUGGESTED_NOTES = {
  reject: ['unreadableId', 'nameMismatch'],
  declineChanges: ['unreadableId', 'nameMismatch'],
  revoke: ['missedVisits', 'complaints'],
} as const;

export interface PendingDecision {
  decision: Decision;
  /** The profile as the admin saw it when opening the sheet. */
  provider: ProviderDetail;
}

export function DecisionSheet(props: PendingDecision & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { decision, provider, onClose } = props;
  const mutation = useProviderDecision(provider, decision);
  const name = provider.businessName;
  const finishDecision = (): void => {
    showToast(t(`providers.decisions.${decision}.done`));
    onClose();
  };
  const sendDecision = (note: string | null): void =>
    mutation.mutate(note, { onSuccess: finishDecision });
  const sheetProps = {
    title: t(`providers.decisions.${decision}.title`, { name }),
    message: t(`providers.decisions.${decision}.message`, {
      assigned: provider.assignedJobCount,
      started: provider.startedJobCount,
    }),
    confirmLabel: t(`providers.decisions.${decision}.action`),
    mutation,
    onClose,
  };

  if (decision === 'approve' || decision === 'approveChanges') {
    return <ConfirmSheet {...sheetProps} onConfirm={() => sendDecision(null)} />;
  }
  return (
    <ReasonSheet
      {...sheetProps}
      destructive
      fieldLabel={t('providers.note')}
      suggestions={SUGGESTED_NOTES[decision].map((key) => t(`providers.notes.${key}`))}
      onConfirm={sendDecision}
    />
  );
}
