// The map sheet with scrolling content, no taller than that content.
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MAP_SHEET_HANDLE_HEIGHT,
  MapSheet,
} from '../../components/map/MapSheet';
import { spacing } from '../../theme';

const PEEK_HEIGHT = 84;

interface ContentSheetProps {
  /** The most of the window's height that the sheet covers until it is pulled up. */
  restingFraction: number;
  /** A new value scrolls to the top and returns the sheet to its resting height. */
  contentKey?: string;
  topInset?: number;
  bottomInset?: number;
  floatingControls?: ReactNode;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function ContentSheet({
  restingFraction,
  contentKey,
  bottomInset = 0,
  children,
  ...sheetProps
}: ContentSheetProps) {
  const maxRestingHeight = Math.round(
    useWindowDimensions().height * restingFraction
  );
  const [fullHeight, setFullHeight] = useState(maxRestingHeight);

  return (
    <MapSheet
      {...sheetProps}
      snapHeights={[
        PEEK_HEIGHT + bottomInset,
        Math.min(fullHeight, maxRestingHeight),
        fullHeight,
      ]}
      resetKey={contentKey}
    >
      <BottomSheetScrollView key={contentKey}>
        <View
          style={[styles.content, { paddingBottom: spacing.m + bottomInset }]}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0)
              setFullHeight(Math.ceil(layout.height) + MAP_SHEET_HANDLE_HEIGHT);
          }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.screen },
});
