import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PhoneState } from './device/phoneState';
import type { MockApi } from './mockApi';
import { createPlace } from './planFixtures';
import { renderApp } from './renderApp';

export const JOURNEY_CARD = /^From \d/;

/** Starts with the railway station among the recent places, and chooses it. */
export async function planToStation(api: MockApi, phone?: Partial<PhoneState>) {
  const recentPlaces = [
    createPlace(),
    createPlace({ name: 'Coresi', lat: 45.67 }),
  ];
  const app = await renderApp(api, {
    phone,
    seedStores: stores => stores.plan.setState({ recentPlaces }),
  });
  fireEvent.press(await screen.findByText('Gara Brașov'));
  return app;
}

export async function expectLastQuery(api: MockApi, expectedQuery: object) {
  await waitFor(() =>
    expect(api.listRequests('GET /journeys').at(-1)?.query).toMatchObject(
      expectedQuery
    )
  );
}

export function toggleMode(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}
