import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { closeRoutesFrom } from './closeRoutesFrom';

/** Returns the account, and closes the screen at sign-out. The last account stays for its exit animation. */
export function useSignedInAccount() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const account = useAppStore('account', (state) => state.account);
  const [lastAccount, setLastAccount] = useState(account);
  if (account !== null && account !== lastAccount) setLastAccount(account);
  useEffect(() => {
    if (account !== null || !isFocused) return;
    closeRoutesFrom(navigation, 'Account');
  }, [account, isFocused, navigation]);
  return lastAccount;
}
