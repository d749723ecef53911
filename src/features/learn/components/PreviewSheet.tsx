import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaPreview, Language } from '@/api/generated';
import { LANGUAGE_NAMES } from '@/features/auth/language';
import { getLanguage, selectTranslation } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { colors, radii } from '@/lib/theme';
import {
  Button,
  FilterChips,
  Notice,
  QueryContent,
  Sheet,
  SkeletonBlock,
  Text,
  UploadImage,
} from '@/shared/components';

import { Article } from './Article';
import { ReelVideo } from './ReelVideo';
import { isHttpsUrl, type ContentFormValues } from '../contentForm';
import { resolveMediaUrl } from '../mediaUrls';

const VIDEO_HEIGHT = 380;
const LANGUAGE_OPTIONS = Object.values(Language).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

function VideoFrame({ url, poster }: { url: string; poster: ReactNode }): ReactNode {
  return (
    <View style={styles.video}>
      <ReelVideo key={url} url={url} isMuted={false} poster={poster} />
    </View>
  );
}

/** A draft's video has no public URL, so the server signs a short-lived one. */
function UploadedVideo({ uploadId, poster }: { uploadId: string; poster: ReactNode }): ReactNode {
  const query = useApiQuery(
    ['content', 'media-preview', uploadId],
    () => getMediaPreview({ path: { upload_id: uploadId } }),
    { gcTime: 0 },
  );
  return (
    <QueryContent query={query} skeleton={<SkeletonBlock height={VIDEO_HEIGHT} />}>
      {({ url }) => <VideoFrame url={resolveMediaUrl(url)} poster={poster} />}
    </QueryContent>
  );
}

function VideoPreview(props: { values: ContentFormValues; poster: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { videoId, videoUrl } = props.values;
  if (videoId) return <UploadedVideo uploadId={videoId} poster={props.poster} />;
  if (isHttpsUrl(videoUrl)) return <VideoFrame url={videoUrl.trim()} poster={props.poster} />;
  return <Notice tone="info" message={t('learn.editor.videoRequired')} />;
}

/** Shows the form's unsaved `values` as a reader of each language gets them. */
export function PreviewSheet(props: { values: ContentFormValues; onClose: () => void }): ReactNode {
  const { values, onClose } = props;
  const { t } = useTranslation();
  const [language, setLanguage] = useState<Language>(getLanguage);
  const title =
    selectTranslation(language, values.title.trim(), values.titleHi.trim()) ||
    t('learn.editor.untitled');
  const body = selectTranslation(language, values.body.trim(), values.bodyHi.trim());
  const image = values.thumbnailId && (
    <UploadImage
      uploadId={values.thumbnailId}
      size="full"
      label={t('learn.editor.thumbnail')}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Sheet
      title={t('learn.editor.preview')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      <FilterChips options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      {values.type === 'reel' ? (
        <>
          <VideoPreview values={values} poster={image} />
          <Text variant="section">{title}</Text>
          <Text color="textSecondary">{body}</Text>
        </>
      ) : (
        <Article type={values.type} title={title} body={body} cover={image} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  video: {
    height: VIDEO_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
});
