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

export function applyWebCompatibility(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  window.addEventListener('scroll', resetClippedScroll, { capture: true });
  const { fontScale } = useSettings.getState();
  if (fontScale !== 1) emulateFontScale(fontScale);
}
