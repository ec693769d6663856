import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import type { StateCreator } from 'zustand';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => {
  const { useState } = jest.requireActual<typeof import('react')>('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimated,
    // The library's mock omits this hook.
    useReducedMotion: () => false,
    // The library's mock returns a new object on each render, which would rerun effects.
    useSharedValue: (initialValue: unknown) => useState(reanimated.useSharedValue(initialValue))[0],
  };
});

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

// Screens wait for real cryptography, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
