import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

// The preset's mock keeps its state and listeners from one test to the next.
afterEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState).addEventListener.mockClear();
});

export function setAppState(status: AppStateStatus): void {
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  AppState.currentState = status;
  act(() => calls.forEach(([, listener]) => listener(status)));
}
