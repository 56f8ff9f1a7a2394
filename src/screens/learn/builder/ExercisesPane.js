import { useState } from 'react';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Notice } from '../../../components/ui/Notice';
import {
  createExercise,
  EXERCISE_TYPE_OPTIONS,
  getExerciseLabel,
  listExerciseFields,
} from '../../../lib/learning/exerciseTypes';
import { LESSON_LIMITS } from '../../../lib/learning/lessonSchema';
import { removeEmphasis } from '../common/RichText';
import { FormField } from './fields/FormField';
import { ItemList } from './ItemList';

const EXERCISE_ICONS = {
  multipleChoice: 'list',
  orderItems: 'swap-vertical',
  tapNote: 'locate',
  nameNote: 'text',
  tapInterval: 'resize',
  nameInterval: 'git-commit',
  buildChord: 'layers',
  nameChord: 'grid',
  buildScale: 'trending-up',
  nameDegree: 'podium',
  identifyAudio: 'ear',
  tapRhythm: 'pulse',
  countBars: 'barcode',
  transposeChords: 'swap-horizontal',
  chooseCapo: 'magnet',
};
const EMPTY_VIEW = (
  <EmptyView
    icon="help"
    title="No exercises yet"
    message="Write your own questions, or pick a drill that makes new ones for every attempt. A round has up to ten."
  />
);

const getExerciseTitle = ({ type, prompt }) =>
  removeEmphasis(prompt?.trim() || getExerciseLabel(type));

function ExerciseEditor({ name }) {
  const exercise = useWatch({ name });
  const error = get(useFormState({ name }).errors, name);
  return (
    <>
      {error?.message && <Notice tone="error" message={error.message} />}
      {listExerciseFields(exercise).map((field) => (
        <FormField key={field.name} {...field} name={`${name}.${field.name}`} />
      ))}
    </>
  );
}

export function ExercisesPane({ openIndex, onOpenIndex }) {
  const fieldArray = useFieldArray({ name: 'exercises' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function addExercise(type) {
    fieldArray.append(createExercise(type), { shouldFocus: false });
    onOpenIndex(fieldArray.fields.length);
  }

  return (
    <>
      <ItemList
        name="exercises"
        noun="Exercise"
        fieldArray={fieldArray}
        maxCount={LESSON_LIMITS.exerciseCount}
        openIndex={openIndex}
        onOpenIndex={onOpenIndex}
        getTitle={getExerciseTitle}
        renderEditor={(index) => <ExerciseEditor name={`exercises.${index}`} />}
        emptyView={EMPTY_VIEW}
        onAdd={() => setIsPickerVisible(true)}
      />
      <ActionSheet
        title="Add an exercise"
        actions={EXERCISE_TYPE_OPTIONS.map(({ value, label, description }) => ({
          label,
          subtitle: description,
          icon: EXERCISE_ICONS[value],
          onPress: () => addExercise(value),
        }))}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
