// Adds the React Native behaviour that react-native-web leaves out.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { useSettings } from './settingsStore';

const MAX_TAP_DISTANCE = 10;

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function emulateFontScale(fontScale: number) {
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
}

/** A browser scrolls a clipped view to reveal a child; a phone never does. */
function resetClippedScroll({ target }: Event) {
  if (!(target instanceof HTMLDivElement)) return;
  const { overflowX, overflowY } = getComputedStyle(target);
  if (overflowX === 'hidden' && overflowY === 'hidden') target.scrollTop = 0;
}

/** On a phone, dragging a sheet does not also press the row under the finger. */
function suppressClicksAfterDrag() {
  let start = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => (start = { x, y }),
    true
  );

  function handleClick(event: MouseEvent) {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }
  window.addEventListener('click', handleClick, true);
}

export function applyWebCompatibility(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  window.addEventListener('scroll', resetClippedScroll, { capture: true });
  suppressClicksAfterDrag();
  const { fontScale } = useSettings.getState();
  if (fontScale !== 1) emulateFontScale(fontScale);
}
