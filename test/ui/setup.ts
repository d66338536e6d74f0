import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Suspends library timers and animation frames. The app's own timers run on the fake clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
