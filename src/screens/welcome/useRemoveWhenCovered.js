import { CommonActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes the screen from its stack once another one is pushed over it, so that Back skips it. */
export function useRemoveWhenCovered() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isFocused, key, navigation]);
}
