import { useFieldArray } from 'react-hook-form';
import { LESSON_LIMITS } from '../../../lib/learning/lessonSchema';
import { BLANK_PAGE } from '../../../lib/learning/progress/ownLessons';
import { DiagramField } from './fields/DiagramField';
import { FormField } from './fields/FormField';
import { ItemList } from './ItemList';

const getPageTitle = (page) => page.title.trim() || 'Untitled page';

const renderPageEditor = (index) => (
  <>
    <FormField name={`pages.${index}.title`} kind="text" label="Page heading" />
    <FormField
      name={`pages.${index}.text`}
      kind="text"
      label="Page text"
      isMultiline
      hint="Put **two stars** around words to make them bold."
    />
    <DiagramField name={`pages.${index}.figure`} />
  </>
);

export function PagesPane({ openIndex, onOpenIndex }) {
  const fieldArray = useFieldArray({ name: 'pages' });

  function addPage() {
    fieldArray.append(BLANK_PAGE, { shouldFocus: false });
    onOpenIndex(fieldArray.fields.length);
  }

  return (
    <ItemList
      name="pages"
      noun="Page"
      fieldArray={fieldArray}
      maxCount={LESSON_LIMITS.pageCount}
      openIndex={openIndex}
      onOpenIndex={onOpenIndex}
      getTitle={getPageTitle}
      renderEditor={renderPageEditor}
      onAdd={addPage}
    />
  );
}
