import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { CardList, FeaturedCard } from '../../../../components/ui/Card';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet';
import { FormTextField } from '../../../../components/ui/FormTextField';
import { ListRow } from '../../../../components/ui/ListRow';
import { ScreenBody, ScreenFooter } from '../../../../components/ui/Screen';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { SplitPanes } from '../../../../components/ui/SplitPanes';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { useBusyAction } from '../../../../hooks/useBusyAction';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { getBioLength, MAX_BIO_LENGTH, profileFormSchema } from '../../../../lib/members/schemas';
import { DisplayNameField } from '../DisplayNameField';
import { MemberIdentity } from '../MemberIdentity';

function BioCounter({ control }) {
  const length = getBioLength(useWatch({ control, name: 'bio' }));
  return (
    <AppText
      variant="caption"
      color={length > MAX_BIO_LENGTH ? 'error' : 'textSecondary'}
      align="right"
      isTabular
    >
      {length} of {MAX_BIO_LENGTH}
    </AppText>
  );
}

function PreviewPane({ control, handle }) {
  const { displayName, bio } = useWatch({ control });
  return (
    <ScreenBody>
      <SectionLabel label="Other players see" />
      <FeaturedCard>
        <MemberIdentity displayName={displayName.trim() || 'Your name'} handle={handle} />
        {bio.trim() !== '' && <AppText>{bio.trim()}</AppText>}
      </FeaturedCard>
    </ScreenBody>
  );
}

export function ProfileForm({ profile: { displayName, bio, handle } }) {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const { saveProfile } = useStoreActions('members');
  const { control, handleSubmit, formState } = useSchemaForm(profileFormSchema, {
    displayName,
    bio,
  });
  const { leaveScreen, confirmProps } = useLeaveGuard(formState.isDirty);
  const [startSaving, isSaving] = useBusyAction(async (values) => {
    await saveProfile(values);
    leaveScreen(() => navigation.goBack());
  });

  return (
    <SplitPanes secondPane={isSplit && <PreviewPane control={control} handle={handle} />}>
      <ScreenBody>
        <DisplayNameField control={control} />
        <FormTextField
          control={control}
          name="bio"
          label="Bio"
          placeholder="What do you like to play?"
          isMultiline
        />
        <BioCounter control={control} />
        <CardList>
          <ListRow
            icon="at"
            title="Change handle"
            subtitle={`@${handle}`}
            onPress={() => navigation.navigate('ChooseHandle')}
          />
        </CardList>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Save"
          isBusy={isSaving}
          onPress={handleSubmit((values) => startSaving(values))}
        />
      </ScreenFooter>
      <ConfirmSheet
        title="Discard your changes?"
        message="Your profile stays as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        {...confirmProps}
      />
    </SplitPanes>
  );
}
