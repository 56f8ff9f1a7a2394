import { unwrapParagraphs } from './unwrapParagraphs';

it('joins the lines of each paragraph', () => {
  expect(unwrapParagraphs('MIT\r\n\r\n  Permission is\r\n  granted\r\n')).toEqual([
    'MIT',
    'Permission is granted',
  ]);
});

it('drops horizontal rules', () => {
  expect(unwrapParagraphs('-----\nPREAMBLE\n\n=====\n\nText')).toEqual(['PREAMBLE', 'Text']);
});
