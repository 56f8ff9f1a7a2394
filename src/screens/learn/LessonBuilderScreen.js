import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSheetGroup } from '../../hooks/useSheetGroup';
import { validateLesson } from '../../lib/learning/lessonSchema';
import { BuilderPanes } from './builder/BuilderPanes';
import { MissingPartsSheet } from './builder/MissingPartsSheet';
import { useLessonForm } from './builder/useLessonForm';

/** Edits the own lesson `route.params.lessonId`, which is new if no lesson has that id. */
export function LessonBuilderScreen({ route, navigation }) {
  const { lessonId } = route.params;
  const { form, isNew, hasDraft, hasDraftFailed } = useLessonForm(lessonId);
  const { saveLesson } = useStoreActions('ownLessons');
  const { removeDraft } = useStoreActions('lessonDrafts');
  const { leaveScreen, confirmProps } = useLeaveGuard(hasDraftFailed);
  const [selection, setSelection] = useState({ pane: 'details', index: 0 });
  const [issues, setIssues] = useState([]);
  const { openSheet, getSheetProps } = useSheetGroup();
  const issueSheetProps = getSheetProps('issues');

  async function closeWithoutDraft() {
    await removeDraft(lessonId);
    leaveScreen(() => navigation.goBack());
  }
  const [discardDraft] = useBusyAction(closeWithoutDraft);
  const [storeLesson, isSaving] = useBusyAction(async (lesson) => {
    await saveLesson(lesson);
    await closeWithoutDraft();
  });
  const previewLesson = (lesson) => navigation.navigate('Lesson', { previewLesson: lesson });

  function showIssues() {
    setIssues(validateLesson(form.getValues()));
    openSheet('issues');
  }
  function selectIssue({ path: [fieldName, index] }) {
    setSelection({
      pane: ['pages', 'exercises'].includes(fieldName) ? fieldName : 'details',
      index,
    });
    issueSheetProps.onClose();
  }

  const actions = (
    <>
      {hasDraftFailed && (
        <Notice
          tone="error"
          message="Your latest changes couldn’t be kept. Your device may be out of storage space."
        />
      )}
      <Row gap="sm">
        <Button
          label="Preview"
          icon="eye-outline"
          variant="raised"
          onPress={form.handleSubmit(previewLesson, showIssues)}
        />
        <Button
          label="Save lesson"
          isBusy={isSaving}
          onPress={form.handleSubmit((lesson) => storeLesson(lesson), showIssues)}
          style={FLEXIBLE}
        />
      </Row>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={isNew ? 'New lesson' : 'Edit lesson'}
        subtitle={hasDraft && !hasDraftFailed && 'Draft kept'}
      >
        {hasDraft && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Discard draft"
            onPress={() => openSheet('discard')}
          />
        )}
      </ScreenHeader>
      <FormProvider {...form}>
        <BuilderPanes selection={selection} onSelect={setSelection} actions={actions} />
      </FormProvider>
      <MissingPartsSheet issues={issues} onSelect={selectIssue} {...issueSheetProps} />
      <ConfirmSheet
        title="Discard this draft?"
        message={
          isNew
            ? 'Everything you wrote in this lesson will be removed.'
            : 'The lesson goes back to how you last saved it.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardDraft}
        {...getSheetProps('discard')}
      />
      <ConfirmSheet
        title="Leave without your latest changes?"
        message="They couldn’t be kept on this device."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        {...confirmProps}
      />
    </Screen>
  );
}
