import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { closeRoutesFrom } from './closeRoutesFrom';

/**
 * Returns to the screen that opened SignIn once the user is signed in, also if the sign-in began
 * on a screen that they have left.
 */
export function useCloseSignIn() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppStore('account', ({ account }) => account !== null);
  const { showToast } = useStoreActions('toasts');
  useEffect(() => {
    if (!isSignedIn || !isFocused) return;
    showToast({ message: 'You are signed in' });
    closeRoutesFrom(navigation, 'SignIn');
  }, [isSignedIn, isFocused, navigation, showToast]);
}
