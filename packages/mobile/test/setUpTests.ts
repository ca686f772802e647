import { cleanupAsync, configure } from '@testing-library/react-native/pure';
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

// Runs before the library's own cleanup, which first lets pending responses and
// timers update the screens outside act().
afterEach(cleanupAsync);

// The test renderer has no native views, and the bottom sheet warns without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
