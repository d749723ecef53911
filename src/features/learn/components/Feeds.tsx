import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ContentResponse } from '@/api/generated';
import type { PagedQuery } from '@/lib/queries';
import { sizes, spacing } from '@/lib/theme';
import {
  Column,
  PagedList,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonCards,
} from '@/shared/components';

import { ContentCard } from './ContentCard';
import { REEL_TILE_ASPECT_RATIO, ReelTile } from './ReelTile';
import { useContentFeed, type FeedFilter } from '../hooks/useContentFeed';

const SHELF_TILE_WIDTH = 150;

interface FeedProps {
  empty: ReactElement;
}

const getContentId = (content: ContentResponse): string => content.id;
const renderCard = (content: ContentResponse): ReactNode => <ContentCard content={content} />;

function ReelSkeletons(): ReactNode {
  const height = SHELF_TILE_WIDTH / REEL_TILE_ASPECT_RATIO;
  return (
    <Row>
      <SkeletonBlock width="48%" height={height} />
      <SkeletonBlock width="48%" height={height} />
    </Row>
  );
}

function ReelShelf({ reels }: { reels: ContentResponse[] }): ReactNode {
  return (
    <FlatList
      horizontal
      data={reels}
      keyExtractor={getContentId}
      renderItem={({ item }) => (
        <View style={styles.shelfTile}>
          <ReelTile reel={item} />
        </View>
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.shelfContent}
    />
  );
}

/** The newest reels side by side, above the tips and updates. */
export function MixedFeed({ empty }: FeedProps): ReactNode {
  const { t } = useTranslation();
  const reels = useContentFeed({ type: ['reel'] });
  const articles = useContentFeed({ type: ['tip', 'update'] });
  const refetch: typeof articles.refetch = () => {
    void reels.refetch();
    return articles.refetch();
  };
  return (
    <PagedList
      query={{ ...articles, refetch }}
      getKey={getContentId}
      renderItem={renderCard}
      header={
        <>
          {reels.isLoading && <ReelSkeletons />}
          {reels.data?.length ? <ReelShelf reels={reels.data} /> : null}
          {articles.data?.length ? <SectionHeader title={t('learn.latest')} /> : null}
        </>
      }
      empty={reels.data?.length === 0 ? empty : <></>}
    />
  );
}

type ReelPair = [ContentResponse, ContentResponse | undefined];

function groupInPairs(reels: ContentResponse[]): ReelPair[] {
  return reels.flatMap((reel, index): ReelPair[] => (index % 2 ? [] : [[reel, reels[index + 1]]]));
}

export function ReelGrid({ empty }: FeedProps): ReactNode {
  const reels = useContentFeed({ type: ['reel'] });
  const pairs = { ...reels, data: reels.data && groupInPairs(reels.data) };
  return (
    <PagedList
      query={pairs as PagedQuery<ReelPair>}
      getKey={([left]) => left.id}
      renderItem={([left, right]) => (
        <Row>
          <Column fill>
            <ReelTile reel={left} />
          </Column>
          <Column fill>{right && <ReelTile reel={right} />}</Column>
        </Row>
      )}
      skeleton={
        <Skeleton>
          <ReelSkeletons />
        </Skeleton>
      }
      empty={empty}
    />
  );
}

export function CardFeed({ filter, empty }: FeedProps & { filter: FeedFilter }): ReactNode {
  const query = useContentFeed(filter);
  return (
    <PagedList
      query={query}
      getKey={getContentId}
      renderItem={renderCard}
      skeleton={<SkeletonCards count={4} />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -sizes.gutter },
  shelfContent: { gap: spacing.md, paddingHorizontal: sizes.gutter },
  shelfTile: { width: SHELF_TILE_WIDTH },
});
