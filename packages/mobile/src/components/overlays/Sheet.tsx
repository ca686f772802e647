import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { TRANSITION_DURATION_MS } from '../../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetPanel } from './SheetPanel';

/** Stays true after `isOpen` turns false, until the exit transition has ended. */
function useIsMounted(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted;
}

function useOpenSheetCount(isOpen: boolean) {
  const { overlay } = useServices().stores;

  useEffect(() => {
    if (!isOpen) return;
    const addToCount = (change: number) =>
      overlay.setState(state => ({
        openSheetCount: state.openSheetCount + change,
      }));
    addToCount(1);
    return () => addToCount(-1);
  }, [isOpen, overlay]);
}

/**
 * A modal bottom sheet, shown while its screen is focused. `children` render in
 * a portal, one render late, so keep a text field's state inside them.
 */
export function Sheet({
  isDismissible = true,
  isFullHeight = false,
  ...props
}: SheetContentProps) {
  const { onClose, onBack = onClose } = props;
  // The portal host adds no keys, so two sheets could otherwise share one panel.
  const sheetId = useId();
  const isOpen = useIsFocused() && props.isOpen;
  const isMounted = useIsMounted(isOpen);
  useOpenSheetCount(isOpen);
  useBackButton(isOpen, () => {
    if (isDismissible) onBack();
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) return null;

  const sharedProps = { isOpen, isDismissible, isFullHeight, onClose };
  return (
    <Portal>
      <SheetPanel
        key={sheetId}
        {...sharedProps}
        accessibilityLabel={props.title}
      >
        <SheetContent {...props} {...sharedProps} />
      </SheetPanel>
    </Portal>
  );
}
