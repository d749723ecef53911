import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { getContent, type ContentResponse } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';
import { queryClient, type TopicKey } from '@/lib/queryCache';

function getContentKey(contentId: string): TopicKey {
  return ['content', 'detail', contentId];
}

export function useContent(contentId: string): UseQueryResult<ContentResponse> {
  return useApiQuery(getContentKey(contentId), () =>
    getContent({ path: { content_id: contentId } }),
  );
}

/** The opened screen shows the list's copy at once, also offline, and then refetches it. */
export function useOpenContent(): (content: ContentResponse) => void {
  const navigation = useNavigation();
  return (content) => {
    queryClient.setQueryData(getContentKey(content.id), content, { updatedAt: 0 });
    navigation.navigate(content.type === 'reel' ? 'Reels' : 'Article', { contentId: content.id });
  };
}
