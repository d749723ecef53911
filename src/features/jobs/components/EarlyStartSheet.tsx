import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/dates';
import { ConfirmSheet } from '@/shared/components';

interface EarlyStartSheetProps {
  /** The booked date. */
  date: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirming also closes the sheet. */
export function EarlyStartSheet(props: EarlyStartSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('jobs.start.earlyTitle')}
      message={t('jobs.start.earlyMessage', { date: formatDate(props.date, 'longWithWeekday') })}
      confirmLabel={props.confirmLabel}
      onConfirm={() => {
        props.onClose();
        props.onConfirm();
      }}
      onClose={props.onClose}
    />
  );
}
