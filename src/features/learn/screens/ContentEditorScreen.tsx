import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminContentResponse } from '@/api/generated';
import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  ErrorNotice,
  FormSkeleton,
  IconButton,
  Row,
  Screen,
  ScreenFallback,
} from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { ContentFormFields } from '../components/ContentFormFields';
import { DeleteContentButton } from '../components/DeleteContentButton';
import { useIsUploadingMedia } from '../components/MediaFields';
import { PreviewSheet } from '../components/PreviewSheet';
import {
  contentSchema,
  toContentFields,
  toFormValues,
  type ContentFormValues,
} from '../contentForm';
import { useAdminContent, useSaveContent } from '../hooks/useAdminContent';

function ContentEditor({ content }: { content?: AdminContentResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<ContentFormValues>({
    resolver: standardSchemaResolver(contentSchema),
    // A refetch updates only the fields that the admin has not edited.
    values: toFormValues(content),
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty } = form.formState;
  const saving = useSaveContent(content?.id);
  const isUploading = useIsUploadingMedia();
  const discardGuard = useDiscardGuard(isDirty || isUploading);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const status = content?.publishedAt ? 'published' : 'draft';

  const closeEditor = (message: string): void => {
    showToast(message);
    discardGuard.allowLeaving();
    navigation.goBack();
  };

  const renderSaveButton = (isPublished: boolean): ReactNode => {
    const action = `learn.editor.actions.${status}.${isPublished ? 'publish' : 'hide'}` as const;
    const isSaving = saving.isPending && saving.variables.isPublished === isPublished;
    return (
      <Button
        fill
        compact
        requiresConnection
        variant={isPublished ? 'primary' : 'secondary'}
        label={t(`${action}.label`)}
        loading={isSaving}
        disabled={isUploading || (saving.isPending && !isSaving)}
        onPress={createSubmitHandler(form, async (values) => {
          await saving.mutateAsync(toContentFields(values, isPublished));
          closeEditor(t(`${action}.toast`));
        })}
      />
    );
  };

  const previewButton = (
    <IconButton
      icon="eye-outline"
      label={t('learn.editor.preview')}
      onPress={() => setIsPreviewOpen(true)}
    />
  );
  const title = t(content ? 'learn.editor.editTitle' : 'learn.editor.newTitle');

  return (
    <Screen
      header={<BackHeader title={title} action={previewButton} />}
      offlineMessage={t('learn.editor.offline')}
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Row>
            {renderSaveButton(false)}
            {renderSaveButton(true)}
          </Row>
        </>
      }
    >
      <ContentFormFields control={form.control} />
      {content && (
        <DeleteContentButton
          content={content}
          onDeleted={() => closeEditor(t('learn.editor.deleted'))}
        />
      )}
      {isPreviewOpen && (
        <PreviewSheet values={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
      {discardGuard.sheet}
    </Screen>
  );
}

function StoredContentEditor({ contentId }: { contentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAdminContent(contentId);
  if (query.data) return <ContentEditor content={query.data} />;
  return (
    <ScreenFallback
      title={t('learn.editor.editTitle')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[4, 2]} />}
    />
  );
}

export function ContentEditorScreen({ route }: ScreenProps<'ContentEditor'>): ReactNode {
  const contentId = route.params?.contentId;
  return contentId ? <StoredContentEditor contentId={contentId} /> : <ContentEditor />;
}
