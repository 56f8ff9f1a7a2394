import { createStore } from 'zustand/vanilla';
import { settingsSchema } from '../lib/settings/settingsSchema';
import { createSingleRecord } from './createSingleRecord';

export function createSettingsStore({ database }) {
  return createStore((setState) => {
    const defaultValue = settingsSchema.parse({});
    const record = createSingleRecord({
      database,
      name: 'settings',
      schema: settingsSchema,
      defaultValue,
      onChange: setState,
    });
    return {
      ...defaultValue,
      loadState: record.loadValue,
      updateSettings: (changes) => record.saveValue((settings) => ({ ...settings, ...changes })),
    };
  });
}
