import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Screens wait for real HTTP requests to the mock API.
configure({ asyncUtilTimeout: 10_000 });
