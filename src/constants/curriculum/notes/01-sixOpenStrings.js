import {
  ALL_STRINGS,
  createFretboard,
  createNoteRow,
  createSounds,
  defineLesson,
} from '../authoring';

export const sixOpenStrings = defineLesson({
  order: 1,
  title: 'Six open strings',
  summary: 'Name and number the strings.',
  pages: [
    {
      title: 'Start with what is already there',
      text: 'Music is a language, and your guitar can say six things before you press anything down. A string played on its own, with no finger on it, is an **open string**.\n\nIn this picture the thickest string is at the bottom, as you would see it if you tipped the guitar up towards you. Tap each one to hear it.',
      figure: createFretboard('6:0=E 5:0=A 4:0=D 3:0=G 2:0=B 1:0=E'),
    },
    {
      title: 'Each string has a letter',
      text: 'A musical sound with a name is a **note**. From the thickest string to the thinnest, the open notes are **E A D G B E**.\n\nAn old saying makes them stick: **E**very **A**mateur **D**oes **G**et **B**etter **E**ventually. It also happens to be true.',
      figure: createNoteRow('E2 A2 D3 G3 B3 E4', 'Every Amateur Does Get Better Eventually'),
    },
    {
      title: 'And a number',
      text: 'The numbers run the other way, which catches everybody out once. **String 1 is the thinnest** and **string 6 is the thickest**.\n\nIt helps to think that the bigger string has the bigger number. That makes A string 5, D string 4, G string 3 and B string 2.',
      figure: createFretboard('6:0=6 5:0=5 4:0=4 3:0=3 2:0=2 1:0=1'),
    },
    {
      title: 'Two strings called E',
      text: 'The outer strings share a letter, so we call string 6 **low E** and string 1 **high E**.\n\nLow and high always describe the sound. The low E is the deep one, even though it is nearest the ceiling when you play.',
      figure: createSounds(
        { label: 'Low E, string 6', notes: 'E2' },
        { label: 'High E, string 1', notes: 'E4' },
        { label: 'Both together', notes: 'E2+E4' },
      ),
    },
  ],
  task: 'Pluck the open strings from thickest to thinnest, saying each letter and number aloud: “E, six. A, five.” Come back the other way. Then close your eyes and find the D string by touch.',
  exercises: [
    { type: 'nameNote', noteSet: 'naturals', strings: ALL_STRINGS, maxFret: 0 },
    { type: 'tapNote', clue: 'openString', strings: ALL_STRINGS },
  ],
});
