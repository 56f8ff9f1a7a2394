import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { UserFacingError } from '../../../lib/errors';
import { lessonSchema } from '../../../lib/learning/lessonSchema';
import { createBlankLesson } from '../../../lib/learning/progress/ownLessons';

/** The form of `lessonId`, which opens on its draft if there is one and stores every change as the draft. */
export function useLessonForm(lessonId) {
  const savedLesson = useAppStore(
    'ownLessons',
    ({ recordsById }) => recordsById.get(lessonId)?.lesson,
  );
  const draft = useAppStore('lessonDrafts', ({ draftsById }) => draftsById.get(lessonId));
  const { saveDraft } = useStoreActions('lessonDrafts');
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const form = useForm({
    defaultValues: draft?.lesson ?? savedLesson ?? createBlankLesson(lessonId),
    resolver: zodResolver(lessonSchema),
    shouldFocusError: false,
  });

  const { subscribe, getValues, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    // The form also notifies when a field mounts, and it mutates its values in place.
    let previousJson = JSON.stringify(getValues());
    async function storeDraft({ values }) {
      const json = JSON.stringify(values);
      if (json === previousJson) return;
      previousJson = json;
      // One field can resolve the error of another, and the form revalidates only the changed one.
      if (isSubmitted) trigger();
      try {
        await saveDraft(JSON.parse(json));
        setHasDraftFailed(false);
      } catch (error) {
        if (!(error instanceof UserFacingError)) console.error(error);
        setHasDraftFailed(true);
      }
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, getValues, trigger, isSubmitted, saveDraft]);

  return { form, isNew: !savedLesson, hasDraft: Boolean(draft), hasDraftFailed };
}
