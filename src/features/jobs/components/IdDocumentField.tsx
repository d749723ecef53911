import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/types';
import { getErrorMessage } from '@/lib/errors';
import { radii } from '@/lib/theme';
import { uploadFile } from '@/lib/uploads';
import { Button, Column, Field, PhotoSourceSheet, Text, UploadImage } from '@/shared/components';

export const ID_UPLOAD_MUTATION_KEY = ['id-document-upload'];

interface IdDocumentFieldProps {
  /** Empty until a document is uploaded. */
  uploadId: string;
  error: string | undefined;
  onChange: (uploadId: string) => void;
}

export function IdDocumentField({ uploadId, error, onChange }: IdDocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const upload = useMutation({
    mutationKey: ID_UPLOAD_MUTATION_KEY,
    mutationFn: (file: LocalFile) => uploadFile(file, 'id_document'),
    onSuccess: (id) => onChange(id),
  });
  const label = t('jobs.application.document');

  return (
    <Field
      label={label}
      hint={t('jobs.application.documentPrivacy')}
      error={upload.error ? getErrorMessage(upload.error) : error}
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
        <Button
          compact
          requiresConnection
          variant="secondary"
          icon="camera-outline"
          label={t(uploadId ? 'jobs.application.replaceDocument' : 'jobs.application.addDocument')}
          loading={upload.isPending}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {isPicking && (
        <PhotoSourceSheet
          title={label}
          onPick={upload.mutate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 25 / 16, borderRadius: radii.field },
});
