import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { appearance } from '../appearance';
import { keepAwake } from '../keepAwake';
import { launchScreen } from '../launchScreen';
import { links } from '../links';
import { locale } from '../locale';
import { createStorage } from '../storage';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'hu' }, { languageCode: 'ro' }],
}));
// Under Jest, react-native-mmkv keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('drumo://tickets');

  expect(await links.getInitialUrl()).toBe('drumo://tickets');
});

it('reports a link opened while the app runs', () => {
  const onUrl = jest.fn();
  links.subscribe(onUrl);
  const [, listener] = (Linking.addEventListener as jest.Mock).mock.lastCall;

  listener({ url: 'drumo://tickets' });

  expect(onUrl.mock.calls).toEqual([['drumo://tickets']]);
});

it('clears the colour scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, libraryFunction) => {
  keepAwake.setEnabled(isEnabled);

  expect(libraryFunction).toHaveBeenCalledTimes(1);
});

it('fades the launch screen out', async () => {
  await launchScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

it('lists languages in order of preference', () => {
  expect(locale.getLanguageCodes()).toEqual(['hu', 'ro']);
});

it('reads a stored item', () => {
  const storage = createStorage();

  storage.setItem('theme', 'dark');

  expect(storage.getItem('theme')).toBe('dark');
});

it('reads a removed item as null', () => {
  const storage = createStorage();
  storage.setItem('theme', 'dark');

  storage.removeItem('theme');

  expect(storage.getItem('theme')).toBeNull();
});
