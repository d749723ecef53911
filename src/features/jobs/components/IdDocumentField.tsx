import type { UseMutationResult } from '@tanstack/react-query';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/types';
import { getErrorMessage } from '@/lib/errors';
import { radii } from '@/lib/theme';
import {
  Button,
  Column,
  Field,
  Notice,
  PhotoSourceSheet,
  Text,
  UploadImage,
} from '@/shared/components';

import type { ApplicationFormApi } from '../applicationSchema';
import { useApplicationBackup } from '../hooks/useApplicationBackup';

interface IdDocumentFieldProps {
  form: ApplicationFormApi;
  upload: UseMutationResult<string, Error, LocalFile>;
  /** Called when this is the form's first invalid field, because it has no input to focus. */
  onFocus: () => void;
}

export function IdDocumentField({ form, upload, onFocus }: IdDocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { saveBackup, deleteBackup } = useApplicationBackup(form, upload.mutate);
  const {
    field: { ref, value: uploadId },
    fieldState,
  } = useController({ control: form.control, name: 'idDocumentId' });
  useImperativeHandle(ref, () => ({ focus: onFocus }));
  const label = t('jobs.application.document');

  const openPicker = (): void => {
    saveBackup();
    setIsPicking(true);
  };
  const closePicker = (): void => {
    deleteBackup();
    setIsPicking(false);
  };

  return (
    <Field
      label={label}
      hint={t('jobs.application.documentPrivacy')}
      error={fieldState.error?.message}
    >
      <Column>
        <Text color="textSecondary">{t('jobs.application.documentHelp')}</Text>
        {uploadId ? (
          <UploadImage
            uploadId={uploadId}
            size="full"
            label={label}
            contentFit="contain"
            style={styles.preview}
          />
        ) : null}
        {upload.isError && (
          <Notice tone="danger" message={getErrorMessage(upload.error)}>
            <Button
              requiresConnection
              variant="link"
              label={t('common.tryAgain')}
              onPress={() => upload.mutate(upload.variables)}
            />
          </Notice>
        )}
        <Button
          compact
          requiresConnection
          variant="secondary"
          icon="camera-outline"
          label={t(uploadId ? 'jobs.application.replaceDocument' : 'jobs.application.addDocument')}
          loading={upload.isPending}
          onPress={openPicker}
        />
      </Column>
      {isPicking && <PhotoSourceSheet title={label} onPick={upload.mutate} onClose={closePicker} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 25 / 16, borderRadius: radii.field },
});
