import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStylesHook, spacing } from '../../theme';
import { FooterFade } from '../layout/FooterFade';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives unpadded space to children that scroll by themselves. */
  isScrollable?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.l + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            !hasTabBar && styles.footerBorder,
            { paddingBottom: Math.max(bottomInset, spacing.m) },
          ]}
        >
          {hasTabBar && <FooterFade />}
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.m,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  footer: {
    gap: spacing.s,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.screen,
  },
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.border },
}));
