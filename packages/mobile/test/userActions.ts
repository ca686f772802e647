import { act, fireEventAsync, screen } from '@testing-library/react-native';
import type { TestDevice } from './device/createTestDevice';

/** Waits for an enabled button, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(
    await screen.findByRole('button', { name, disabled: false })
  );
}

/** Types each text into the field with that label. */
export async function fillFields(
  textsByLabel: Record<string, string>
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export async function openLink(device: TestDevice, url: string): Promise<void> {
  await act(() => Promise.resolve(device.links.emitUrl(url)));
}
