import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { Toast } from '../../stores/overlayStore';
import {
  createStylesHook,
  radius,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { TONE_ICONS } from '../states/Banner';

const DURATIONS_MS = { success: 3500, accent: 5000, danger: 7000 };

export function ToastHost() {
  const toast = useAppStore('overlay', state => state.toast);
  return toast && <ToastCard toast={toast} />;
}

/** Keeps the toast clear of the tab bar, a stack screen's footer and a sheet's controls. */
function useToastPosition() {
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useAppStore(
    'overlay',
    state => state.openSheetCount > 0
  );
  return hasOpenSheet
    ? { top: insets.top + spacing.s }
    : {
        bottom: Math.max(insets.bottom + spacing.xs, spacing.m) + sizes.button,
      };
}

function ToastCard({ toast }: { toast: Toast }) {
  const { tone, title, message } = toast;
  const { overlay } = useServices().stores;
  const styles = useStyles();
  const position = useToastPosition();
  const hideToast = useCallback(
    () => overlay.setState({ toast: null }),
    [overlay]
  );
  useAnnouncement(`${title}. ${message ?? ''}`);

  useEffect(() => {
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, position]}
    >
      <Touchable role="alert" onPress={hideToast} style={styles.toast}>
        <Icon icon={TONE_ICONS[tone]} size={26} color={tone} weight="fill" />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.l, right: spacing.l },
  toast: {
    // Covers a tab screen's footer button completely.
    minHeight: sizes.button + spacing.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
