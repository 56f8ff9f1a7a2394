import { ScreenBody } from '../../../components/ui/Screen';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useIsBodySplit } from '../hooks/useIsBodySplit';
import { FormField } from './fields/FormField';

const INTRODUCTION_FIELDS = [
  { name: 'title', kind: 'text', label: 'Lesson title', placeholder: 'Notes on the A string' },
  {
    name: 'summary',
    kind: 'text',
    label: 'What it teaches (optional)',
    placeholder: 'Find any note up to fret 5',
  },
];
const COMPLETION_FIELDS = [
  {
    name: 'task',
    kind: 'text',
    label: 'Closing task on the guitar (optional)',
    placeholder: 'Play each note and say its name.',
    isMultiline: true,
  },
  {
    name: 'passScore',
    kind: 'number',
    label: 'Pass mark',
    unit: '%',
    minimum: 0,
    maximum: 100,
    step: 5,
    hint: 'The lowest score that passes the lesson.',
  },
];

const renderFields = (fields) => fields.map((field) => <FormField key={field.name} {...field} />);

export function DetailsPane() {
  const isSplit = useIsBodySplit();
  return (
    <SplitPanes secondPane={isSplit && <ScreenBody>{renderFields(COMPLETION_FIELDS)}</ScreenBody>}>
      <ScreenBody>
        {renderFields(INTRODUCTION_FIELDS)}
        {!isSplit && renderFields(COMPLETION_FIELDS)}
      </ScreenBody>
    </SplitPanes>
  );
}
