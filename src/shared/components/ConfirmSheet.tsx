import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The write that confirming starts. It supplies the spinner, the error and the offline state. */
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({ mutation, ...props }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={mutation?.error} />
      <Button
        variant={props.destructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        loading={mutation?.isPending}
        requiresConnection={mutation !== undefined}
        onPress={props.onConfirm}
      />
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t('common.notNow')}
        onPress={props.onClose}
      />
    </>
  );
  return (
    <Sheet title={props.title} subtitle={props.message} onClose={props.onClose} footer={footer}>
      {props.children}
    </Sheet>
  );
}
