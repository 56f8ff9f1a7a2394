import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { CardList } from '../../../../components/ui/Card';
import { FormTextField } from '../../../../components/ui/FormTextField';
import { ListRow } from '../../../../components/ui/ListRow';
import { Notice } from '../../../../components/ui/Notice';
import { ScreenBody, ScreenFooter } from '../../../../components/ui/Screen';
import { SplitPanes } from '../../../../components/ui/SplitPanes';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useBusyAction } from '../../../../hooks/useBusyAction';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { handleFormSchema } from '../../../../lib/members/schemas';
import { DisplayNameField } from '../DisplayNameField';
import { ProfilePreview } from './ProfilePreview';

function VisibilityNote() {
  return (
    <CardList>
      <ListRow
        icon="eye-outline"
        title="Other players see"
        subtitle="Your name, handle, bio and points, who you follow, and the songs you choose to share."
      />
      <ListRow
        icon="lock-closed-outline"
        iconColor="success"
        title="Stays private"
        subtitle="Your e-mail address, phone number, library and lesson scores."
      />
    </CardList>
  );
}

export function HandleForm({ profile, memberToFollow }) {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { isSplit } = useWindowLayout();
  const { claimHandle, followMember } = useStoreActions('members');
  const { showToast } = useStoreActions('toasts');
  // The new profile can arrive before the answer to its claim, and must not change the open form.
  const [isFirstClaim] = useState(profile === null);
  const handleFieldRef = useRef(null);
  const { control, handleSubmit, setError } = useSchemaForm(handleFormSchema, {
    displayName: profile?.displayName ?? '',
    handle: profile?.handle ?? '',
  });

  const [saveHandle, isSaving] = useBusyAction(async (values) => {
    try {
      await claimHandle(values);
    } catch (error) {
      if (error.code !== 'handle-taken') throw error;
      setError('handle', { message: error.message });
      return;
    }
    if (memberToFollow) await followMember(memberToFollow);
    showToast({ message: `You are @${values.handle}` });
    if (navigation.isFocused()) navigation.goBack();
  });
  const submitForm = handleSubmit((values) => saveHandle(values));

  const preview = <ProfilePreview control={control} />;
  const note = isFirstClaim ? (
    <VisibilityNote />
  ) : (
    <Notice message="You keep your points, followers and shares. Anyone can then take your old handle." />
  );

  return (
    <SplitPanes
      secondPane={
        isSplit && (
          <ScreenBody>
            {preview}
            {note}
          </ScreenBody>
        )
      }
    >
      <ScreenBody>
        {!isSplit && !isShortWindow && preview}
        {isFirstClaim && (
          <DisplayNameField
            control={control}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => handleFieldRef.current.focus()}
          />
        )}
        <FormTextField
          ref={handleFieldRef}
          control={control}
          name="handle"
          label="Handle"
          icon="at"
          placeholder="your_handle"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <AppText variant="caption" color="textSecondary">
          Players find you by it. Use 3 to 20 letters, numbers or underscores.
        </AppText>
        {!isSplit && note}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isFirstClaim ? 'Create my profile' : 'Change handle'}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </ScreenFooter>
    </SplitPanes>
  );
}
