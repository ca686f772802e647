import { act, renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppProviders } from '../src/components/providers/AppProviders';
import { NavigationRoot } from '../src/navigation/NavigationRoot';
import type { StackParams, TabParams } from '../src/navigation/params';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { Stack } from '../src/navigation/Stack';
import { createAppServices } from '../src/services/createAppServices';
import type { User } from '../src/services/generated';
import type { Stores } from '../src/stores/createStores';
import { createTestDevice, type TestDevice } from './device/createTestDevice';
import type { PhoneState } from './device/phoneState';
import { createAuthSession } from './fixtures';
import type { MockApi } from './mockApi';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderOptions {
  /** Omit to start as a guest. */
  user?: User;
  tab?: keyof TabParams;
  /** A stack screen to open above the tabs. */
  route?: keyof StackParams;
  /** The params of `route`, or of `tab` when there is no `route`. */
  params?: object;
  phone?: Partial<PhoneState>;
  /** The device of an earlier render, to restart with what it stored. */
  device?: TestDevice;
  seedStores?: (stores: Stores) => void;
  /** Renders one element in place of the app's screens. */
  element?: ReactNode;
}

function createInitialState({ tab = 'Plan', route, params }: RenderOptions) {
  const tabRoute = { name: tab, params: route ? undefined : params };
  const tabs = { name: 'Tabs', state: { routes: [tabRoute] } };
  return { routes: route ? [tabs, { name: route, params }] : [tabs] };
}

/** Starts the whole app on an in-memory phone, against `api`. */
export async function renderApp(api: MockApi, options: RenderOptions = {}) {
  const { user, element, device = createTestDevice(options.phone) } = options;
  const services = createAppServices(device, api.getUrl());
  // A garbage collection timer would keep the Jest process alive.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity });

  if (user) {
    if (!api.hasHandler('GET /me')) api.setResponse('GET /me', user);
    await services.session.startSession(createAuthSession({ user }));
  }
  options.seedStores?.(services.stores);

  await renderAsync(
    <AppProviders services={services} safeAreaMetrics={SAFE_AREA_METRICS}>
      <NavigationRoot initialState={createInitialState(options)}>
        {element ? (
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
          </Stack.Navigator>
        ) : (
          <RootNavigator />
        )}
      </NavigationRoot>
    </AppProviders>
  );

  async function updatePhone(changes: Partial<PhoneState>) {
    await act(() => {
      device.phone.setState(changes);
      services.clock.emitTick();
      return Promise.resolve();
    });
  }

  /** Moves the phone's and the server's clocks. It runs no timers. */
  function advanceTime(durationMs: number) {
    const { wallTimeMs, monotonicTimeMs } = device.phone.getState();
    api.setServerTime(new Date(wallTimeMs + durationMs).toISOString());
    return updatePhone({
      wallTimeMs: wallTimeMs + durationMs,
      monotonicTimeMs: monotonicTimeMs + durationMs,
    });
  }

  return { ...services, device, updatePhone, advanceTime };
}
