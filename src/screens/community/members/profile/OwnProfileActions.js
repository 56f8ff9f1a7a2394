import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/ui/Button';
import { Notice } from '../../../../components/ui/Notice';
import { useHasFeature } from '../../../../hooks/useHasFeature';

export function OwnProfileActions() {
  const navigation = useNavigation();
  if (useHasFeature('community'))
    return (
      <Button
        label="Edit profile"
        icon="create-outline"
        variant="raised"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  return (
    <Notice
      message="Your profile and shares stay public. You can remove shares and follows on any plan."
      action={{
        label: 'See Premium',
        onPress: () => navigation.navigate('Plans', { feature: 'community' }),
      }}
    />
  );
}
