import { useAppStore, useStoreActions } from '../contexts/StoresContext';
import { useRunAction } from './useRunAction';

/** Returns `[value, saveValue]` for the field `name` of settingsSchema. */
export function useSetting(name) {
  const value = useAppStore('settings', (settings) => settings[name]);
  const { updateSettings } = useStoreActions('settings');
  const runAction = useRunAction();
  return [value, (nextValue) => runAction(() => updateSettings({ [name]: nextValue }))];
}
