import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';
import { getErrorMessage } from '@/lib/errors';
import { radii } from '@/lib/theme';
import { uploadFile } from '@/lib/uploads';
import {
  Button,
  Field,
  FormTextField,
  IconButton,
  ListRow,
  PhotoSourceSheet,
  Row,
  UploadImage,
} from '@/shared/components';

import type { ContentFormValues } from '../contentForm';

const UPLOAD_MUTATION_KEY = ['content-media'];

interface MediaFieldProps {
  control: Control<ContentFormValues>;
}

interface MediaUpload {
  uploadId: string | null;
  isUploading: boolean;
  error: string | undefined;
  upload: (file: LocalFile) => void;
  remove: () => void;
}

export function useIsUploadingMedia(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Uploads a picked file at once, and stores its id in the form field `name`. */
function useMediaUpload(
  control: Control<ContentFormValues>,
  name: 'thumbnailId' | 'videoId',
): MediaUpload {
  const { field, fieldState } = useController({ control, name });
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: LocalFile) => uploadFile(file, 'content_media'),
    onSuccess: (uploadId) => field.onChange(uploadId),
  });
  return {
    uploadId: field.value,
    isUploading: mutation.isPending,
    error: mutation.error ? getErrorMessage(mutation.error) : fieldState.error?.message,
    upload: mutation.mutate,
    remove: () => field.onChange(null),
  };
}

export function ThumbnailField({ control }: MediaFieldProps): ReactNode {
  const { t } = useTranslation();
  const { uploadId, isUploading, error, upload, remove } = useMediaUpload(control, 'thumbnailId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('learn.editor.thumbnail');
  return (
    <Field label={t('common.optional', { label })} error={error}>
      <Row>
        {uploadId && (
          <UploadImage uploadId={uploadId} size="thumbnail" label={label} style={styles.image} />
        )}
        <Button
          fill
          compact
          requiresConnection
          variant="secondary"
          icon={uploadId ? undefined : 'image-outline'}
          label={t(uploadId ? 'learn.editor.changeThumbnail' : 'learn.editor.addThumbnail')}
          loading={isUploading}
          onPress={() => setIsSheetOpen(true)}
        />
        {uploadId && (
          <IconButton
            icon="trash-outline"
            label={t('learn.editor.removeThumbnail')}
            onPress={remove}
          />
        )}
      </Row>
      {isSheetOpen && (
        <PhotoSourceSheet title={label} onPick={upload} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
}

export function VideoField({ control }: MediaFieldProps): ReactNode {
  const { t } = useTranslation();
  const { uploadId, isUploading, error, upload, remove } = useMediaUpload(control, 'videoId');

  const picking = useMutation({
    mutationFn: () => getAdapters().files.pickFile(['video/mp4']),
    // The server checks the content of a part that is declared as a video.
    onSuccess: (file) => file && upload({ ...file, mimeType: 'video/mp4' }),
  });

  if (uploadId) {
    return (
      <Field label={t('learn.editor.video')} error={error}>
        <ListRow
          icon="checkmark-circle-outline"
          tone="success"
          title={t('learn.editor.videoUploaded')}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('learn.editor.removeVideo')}
              onPress={remove}
            />
          }
        />
      </Field>
    );
  }
  return (
    <>
      <Field
        label={t('learn.editor.video')}
        hint={t('learn.editor.videoHint')}
        error={picking.error ? getErrorMessage(picking.error) : error}
      >
        <Button
          compact
          requiresConnection
          variant="secondary"
          icon="cloud-upload-outline"
          label={t(isUploading ? 'learn.editor.uploading' : 'learn.editor.uploadVideo')}
          loading={isUploading}
          onPress={picking.mutate}
        />
      </Field>
      <FormTextField
        control={control}
        name="videoUrl"
        label={t('learn.editor.videoUrl')}
        hint={t('learn.editor.videoUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ image: { width: 56, height: 56, borderRadius: radii.button } });
