import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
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

interface IdDocumentFieldProps {
  /** Empty until a document is uploaded. */
  uploadId: string;
  error: string | undefined;
  upload: UseMutationResult<string, Error, LocalFile>;
  onPickerToggle: (isOpen: boolean) => void;
}

export function IdDocumentField({
  uploadId,
  error,
  upload,
  onPickerToggle,
}: IdDocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const togglePicker = (isOpen: boolean): void => {
    setIsPicking(isOpen);
    onPickerToggle(isOpen);
  };
  const label = t('jobs.application.document');

  return (
    <Field label={label} hint={t('jobs.application.documentPrivacy')} error={error}>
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
          onPress={() => togglePicker(true)}
        />
      </Column>
      {isPicking && (
        <PhotoSourceSheet
          title={label}
          onPick={upload.mutate}
          onClose={() => togglePicker(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 25 / 16, borderRadius: radii.field },
});
