import { StyleSheet } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';

const stylesByAppearance = new WeakMap();

/** Returns the StyleSheet of `createStyles(appearance)`, created once for each appearance. */
export function useStyles(createStyles) {
  return getStyles(useAppearance(), createStyles);
}

function getStyles(appearance, createStyles) {
  if (!stylesByAppearance.has(appearance)) stylesByAppearance.set(appearance, new WeakMap());
  const cache = stylesByAppearance.get(appearance);
  if (!cache.has(createStyles))
    cache.set(createStyles, StyleSheet.create(createStyles(appearance)));
  return cache.get(createStyles);
}
