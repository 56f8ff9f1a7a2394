import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useUid } from '../../hooks/useRemoteQuery';
import { hasFeature } from '../../lib/plans/entitlements';
import { EmptyView } from '../ui/EmptyView';
import { ScreenBody } from '../ui/Screen';

/**
 * Renders `children` for a signed-in user whose plan has `feature`, if one is given. Otherwise it
 * shows `icon`, `title` and `message` with the step that is missing.
 */
export function AccountGate({ feature, children, ...viewProps }) {
  const navigation = useNavigation();
  const { serverLoader } = useServices();
  const uid = useUid();
  const isLocked = useAppStore(
    'plan',
    ({ tier }) => Boolean(feature) && !hasFeature(tier, feature),
  );
  if (uid !== null && !isLocked) return children;

  const action = isLocked
    ? { label: 'See Premium', onPress: () => navigation.navigate('Plans', { feature }) }
    : { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  return (
    <ScreenBody>
      {serverLoader.isConfigured ? (
        <EmptyView {...viewProps} action={{ ...action, variant: 'filled' }} />
      ) : (
        <EmptyView
          {...viewProps}
          message="This needs an account, and accounts are not set up in this version of Strumcue."
        />
      )}
    </ScreenBody>
  );
}
