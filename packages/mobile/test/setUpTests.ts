import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();

// The bottom sheet passes dependency arrays, and Reanimated captures a stack
// trace on every render to warn about them.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Screens wait for real HTTP requests to the mock API.
configure({ asyncUtilTimeout: 10_000 });

// A response may arrive between two steps of a test.
notifyManager.setNotifyFunction(notify => void act(notify));

// The test renderer has no native views, and the bottom sheet warns without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
