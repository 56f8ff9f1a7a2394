import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Subscribes to `selectValue(state)` of the store named `storeName` in createStores. */
export function useAppStore(storeName, selectValue) {
  return useStore(useContext(StoresContext)[storeName], selectValue);
}

/** Returns a store's actions without subscribing to its state. */
export function useStoreActions(storeName) {
  return useContext(StoresContext)[storeName].getInitialState();
}
