import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '@/lib/SessionContext';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '@/shared/components';

import { Article } from '../components/Article';
import { useContent } from '../hooks/useContent';
import { resolveMediaUrl, resolveThumbnailUrl } from '../mediaUrls';

function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={196} />
      <SkeletonBlock width="80%" height={28} />
      <SkeletonBlock height={16} />
      <SkeletonBlock height={16} />
      <SkeletonBlock width="55%" height={16} />
    </Skeleton>
  );
}

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const query = useContent(route.params.contentId);
  return (
    <Screen header={<BackHeader title={t('common.tabs.Learn')} />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ArticleSkeleton />}>
        {({ type, title, body, thumbUrl, publishedAt }) => (
          <Article
            type={type}
            title={title}
            body={body ?? ''}
            publishedAt={publishedAt}
            cover={
              thumbUrl && (
                <Image
                  source={resolveMediaUrl(thumbUrl)}
                  // The list has already cached the thumbnail, so it also shows offline.
                  placeholder={resolveThumbnailUrl(thumbUrl)}
                  placeholderContentFit="cover"
                  accessibilityLabel=""
                  style={StyleSheet.absoluteFill}
                />
              )
            }
          />
        )}
      </QueryContent>
      {query.isSuccess && role === 'customer' && (
        <Button
          variant="secondary"
          icon="chatbubble-ellipses-outline"
          label={t('learn.askAssistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
      )}
    </Screen>
  );
}
