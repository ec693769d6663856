import { createContext } from 'react';
import { BackHandler } from 'react-native';

export interface BackEventSource {
  /** Listeners run newest first, until one returns true. */
  addEventListener(eventName: 'hardwareBackPress', listener: () => boolean): { remove(): void };
}

export const BackHandlerContext = createContext<BackEventSource>(BackHandler);
