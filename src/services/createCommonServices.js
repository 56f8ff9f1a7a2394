import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { unavailableBilling } from './billing/unavailableBilling';
import { appState } from './device/appState';
import { clipboard } from './device/clipboard';
import { clock } from './device/clock';
import { haptics } from './device/haptics';
import { network } from './device/network';
import { screenLock } from './device/screenLock';
import { createLinkServices } from './links/createLinkServices';

/** Returns the services whose libraries load on every platform that Expo supports. */
export function createCommonServices() {
  return {
    appVersion: Constants.expoConfig.version,
    storage: AsyncStorage,
    createId: randomUUID,
    billing: unavailableBilling,
    appState,
    network,
    clipboard,
    clock,
    haptics,
    screenLock,
    ...createLinkServices(),
  };
}
