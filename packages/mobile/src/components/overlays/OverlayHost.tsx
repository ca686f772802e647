import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { createStylesHook } from '../../theme';
import { ToastHost } from './ToastHost';

/** Draws sheets above `children`, and the toast above both. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hasOpenSheet = useAppStore(
    'overlay',
    state => state.openSheetCount > 0
  );

  return (
    <View style={styles.root}>
      <PortalProvider>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
      <ToastHost />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  screens: { flex: 1 },
}));
