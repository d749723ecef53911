import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ContentResponse } from '@/api/generated';
import { colors, sizes, spacing } from '@/lib/theme';
import { Column, IconButton, Row } from '@/shared/components';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

import { ReelPage } from './ReelPage';
import { useContentFeed } from '../hooks/useContentFeed';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Shows `firstReel`, followed by the other reels from the newest. */
export function ReelPager({ firstReel }: { firstReel: ContentResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const feed = useContentFeed({ type: ['reel'] });
  const list = useRef<FlatList<ContentResponse>>(null);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const reels = [firstReel, ...(feed.data ?? []).filter(({ id }) => id !== firstReel.id)];
  const lastIndex = reels.length - 1;
  const currentIndex = Math.min(Math.max(scrolledIndex, 0), lastIndex);

  const scrollBy = (step: number): void =>
    list.current?.scrollToOffset({ offset: (currentIndex + step) * height });
  const fetchNextPage = (): void => {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  };

  return (
    <View style={styles.page} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isScreenActive && <StatusBar style="light" />}
      <FlatList
        ref={list}
        data={reels}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ReelPage
            reel={item}
            height={height}
            isCurrent={index === currentIndex}
            isMuted={isMuted}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
        pagingEnabled
        initialNumToRender={2}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.y / height))
        }
        onEndReached={fetchNextPage}
      />
      <Row justify="space-between" style={[styles.topBar, { top: insets.top + spacing.md }]}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <IconButton
          variant="overlay"
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={t(isMuted ? 'learn.reels.unmute' : 'learn.reels.mute')}
          onPress={() => setIsMuted(!isMuted)}
        />
      </Row>
      <Column gap="sm" style={[styles.arrows, { bottom: insets.bottom + spacing.xxxl }]}>
        {currentIndex > 0 && (
          <IconButton
            variant="overlay"
            icon="chevron-up"
            label={t('learn.reels.previous')}
            onPress={() => scrollBy(-1)}
          />
        )}
        {currentIndex < lastIndex && (
          <IconButton
            variant="overlay"
            icon="chevron-down"
            label={t('learn.reels.next')}
            onPress={() => scrollBy(1)}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  topBar: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    pointerEvents: 'box-none',
  },
  arrows: { position: 'absolute', right: sizes.gutter },
});
