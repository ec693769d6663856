import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';
import type { StateCreator } from 'zustand';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => jest.requireActual('./reanimatedMock').reanimatedMock);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList would render no rows. Its own jestSetup.js is unusable in 2.0.2:
// it replaces `FlashList` with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 412, height: 892 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
  };
});

jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

// Host components replace the several class components that each icon would render.
jest.mock('react-native-svg', () => {
  const names = 'Circle Defs Ellipse Line LinearGradient Path Polygon Polyline Rect Stop Svg';
  const hostComponents = Object.fromEntries(names.split(' ').map((name) => [name, name]));
  return { __esModule: true, default: 'Svg', ...hostComponents };
});

// Each export is a getter that calls `require`, which in Jest resolves the path again.
jest.mock('react-native', () => {
  const exportsByName: Record<string | symbol, unknown> = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (reactNative, name) => (exportsByName[name] ??= reactNative[name]),
  });
});

// Jest has no native views, and the real `findNodeHandle` would load the Fabric renderer.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => null,
}));

const mockStoreResets = new Set<() => void>();

// zustand stores are module singletons, so their state would otherwise leak between tests.
jest.mock('zustand/vanilla', () => {
  const { createStore } = jest.requireActual<typeof import('zustand/vanilla')>('zustand/vanilla');
  function createResettableStore(initializer: StateCreator<unknown>) {
    const store = createStore(initializer);
    mockStoreResets.add(() => store.setState(store.getInitialState(), true));
    return store;
  }
  return {
    createStore: (initializer?: StateCreator<unknown>) =>
      initializer ? createResettableStore(initializer) : createResettableStore,
  };
});

beforeEach(() => mockStoreResets.forEach((resetStore) => resetStore()));

// The library's own cleanup yields to the event loop first, so pending timers and queries would
// update the mounted tree outside `act`.
afterEach(cleanupAsync);

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
// jest-expo needs about 10, because it finds the mock of a native module through the stack.
Error.stackTraceLimit = 10;

// The preset's mock would record each call, and React makes several for each component.
performance.now = Date.now;

// Screens wait for real cryptography, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
