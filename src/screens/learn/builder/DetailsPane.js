import { ScreenBody } from '../../../components/ui/Screen';
import { FormField } from './fields/FormField';

const FIELDS = [
  { name: 'title', kind: 'text', label: 'Lesson title', placeholder: 'Notes on the A string' },
  {
    name: 'summary',
    kind: 'text',
    label: 'What it teaches (optional)',
    placeholder: 'Find any note up to fret 5',
  },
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

export function DetailsPane() {
  return (
    <ScreenBody>
      {FIELDS.map((field) => (
        <FormField key={field.name} {...field} />
      ))}
    </ScreenBody>
  );
}
