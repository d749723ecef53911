import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { ChipGroup } from './FilterChips';
import { TextField } from './TextField';

const MAX_REASON_LENGTH = 500;

interface ReasonSheetProps {
  title: string;
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Common reasons that fill the field in one tap. */
  suggestions?: string[];
  destructive?: boolean;
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** A confirmation that needs a written reason. */
export function ReasonSheet({
  fieldLabel,
  suggestions,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = reason.trim() === '';
  const submitReason = (): void => {
    setWasSubmitted(true);
    if (!isBlank) onConfirm(reason.trim());
  };

  return (
    <ConfirmSheet {...sheetProps} onConfirm={submitReason}>
      {suggestions && (
        <ChipGroup
          label={t('common.suggestions')}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={reason}
          onChange={setReason}
        />
      )}
      <TextField
        multiline
        label={fieldLabel}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REASON_LENGTH}
        error={wasSubmitted && isBlank ? t('common.validation.required') : undefined}
      />
    </ConfirmSheet>
  );
}
