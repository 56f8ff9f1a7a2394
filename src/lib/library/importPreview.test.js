import { createImportItem, replaceItemText } from './importPreview';

const ITEM = createImportItem({
  id: 0,
  sourceName: 'a.cho',
  text: '[G]Déjà vu',
  fileTitle: 'a',
  codePage: 'windows-1252',
});

it('keeps codePage while the edited text has an ambiguous word', () => {
  expect(replaceItemText(ITEM, '[C]Déjà vu').codePage).toBe('windows-1252');
});

it('clears codePage when the edit removes the last ambiguous word', () => {
  expect(replaceItemText(ITEM, '[G]Deja vu').codePage).toBeNull();
});
