import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/lib/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  /** Fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Replaces the offline banner's default text. */
  offlineMessage?: string;
  children: ReactNode;
}

interface ScrollingScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Inside a tab, the tab bar already covers the home indicator. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

function Page({ header, offlineMessage, children }: Omit<ScreenProps, 'footer'>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.pageTop, colors.pageBottom]} style={styles.fill}>
      <View style={styles.discClip}>
        <View style={styles.disc} />
      </View>
      <Column style={[styles.header, { paddingTop: top + spacing.md }]}>
        {header}
        <OfflineBanner message={offlineMessage} />
      </Column>
      {children}
    </LinearGradient>
  );
}

function Footer({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.md;
  return <Column style={[styles.footer, { paddingBottom }]}>{children}</Column>;
}

/** A screen whose content scrolls as a whole, with the focused field kept above the keyboard. */
export function Screen({
  footer,
  onRefresh,
  scrollRef,
  children,
  ...pageProps
}: ScrollingScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const refresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);
  return (
    <Page {...pageProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // Lets a hardware keyboard scroll content that has no control of its own.
        tabIndex={0}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refresh} />}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}

/** A screen whose child scrolls by itself, such as a `PagedList` or a message thread. */
export function ListScreen({ footer, children, ...pageProps }: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Page {...pageProps}>
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  discClip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: {
    position: 'absolute',
    top: -90,
    right: -80,
    width: 260,
    height: 260,
    borderRadius: radii.round,
    backgroundColor: colors.pageDisc,
  },
  header: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.white,
  },
});
