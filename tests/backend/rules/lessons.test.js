import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { COURSE_LESSONS } from '../../../src/constants/curriculum';
import { LESSON_LIMITS } from '../../../src/lib/learning/lessonSchema';
import { createLesson } from '../support/documentFixtures';
import { LOCKED_PLANS, omitField, PREMIUM_PLANS, setUpRules } from '../support/setUpRules';

const PATH = 'lessons/ann_1';
const OVERSIZED_JSON = JSON.stringify([{ text: 'a'.repeat(100_000) }]);
const INVALID_FIELDS = Object.entries({
  'an empty title': { title: '' },
  'an oversized title': { title: 'a'.repeat(LESSON_LIMITS.titleLength + 1) },
  'an oversized summary': { summary: 'a'.repeat(LESSON_LIMITS.summaryLength + 1) },
  'an oversized task': { task: 'a'.repeat(LESSON_LIMITS.taskLength + 1) },
  'oversized pages': { pages: OVERSIZED_JSON },
  'oversized exercises': { exercises: OVERSIZED_JSON },
  'no pages': { pages: '[]' },
  'pages that are not a string': { pages: [{ title: 'The F shape' }] },
  'exercises that are not a JSON array': { exercises: 'choice' },
  'truncated exercises': { exercises: '[{"choices":[1]' },
  'passScore 101': { passScore: 101 },
  'passScore 80.5': { passScore: 80.5 },
  'an updatedAt that is not a number': { updatedAt: 'today' },
  "another user's authorId": { authorId: 'cat' },
  readerIds: { readerIds: ['cat'] },
  'an unknown field': { builtIn: true },
});

const rules = setUpRules();

beforeEach(() => Promise.all([rules.setPlan('ann', 'premium'), rules.setPlan('cat', 'premium')]));

describe('publishing', () => {
  it.each(PREMIUM_PLANS)('allows an author with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertSucceeds(rules.ann.sendWrite('set', PATH, { fields: createLesson() }));
  });

  it.each(LOCKED_PLANS)('denies an author with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.set(PATH, createLesson()));
  });

  it("allows the form's longest texts in code points of two UTF-16 units", () => {
    const { titleLength, summaryLength, taskLength, pageCount, pageTextLength } = LESSON_LIMITS;
    const title = '🎸'.repeat(titleLength);
    const pages = JSON.stringify(
      Array(pageCount).fill({ title, text: '🎸'.repeat(pageTextLength) }),
    );
    return assertSucceeds(
      rules.ann.set(
        PATH,
        createLesson({
          title,
          pages,
          summary: '🎸'.repeat(summaryLength),
          task: '🎸'.repeat(taskLength),
        }),
      ),
    );
  });

  it('allows a task of several lines', () =>
    assertSucceeds(rules.ann.set(PATH, createLesson({ task: 'Play F.\nPlay G.' }))));

  it.each(['cat_1', 'ann', 'ann_', `ann_${'a'.repeat(97)}`, COURSE_LESSONS[0].id])(
    'denies the document id %s',
    (id) => assertFails(rules.ann.set(`lessons/${id}`, createLesson())),
  );

  it('denies another user a get of the missing document', () => assertFails(rules.cat.get(PATH)));

  it.each(INVALID_FIELDS)('denies %s', (description, fields) =>
    assertFails(rules.ann.set(PATH, createLesson(fields))),
  );

  it.each(Object.keys(createLesson()))('denies a document without %s', (fieldName) =>
    assertFails(rules.ann.set(PATH, omitField(createLesson(), fieldName))),
  );
});

describe('a published lesson', () => {
  beforeEach(() => rules.seedDocuments({ [PATH]: createLesson({ readerIds: ['bob'] }) }));

  it.each(['premium', ...LOCKED_PLANS])('is listed by its author with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    expect((await rules.ann.list('lessons', ['authorId', '==', 'ann'])).size).toBe(1);
  });

  it('is listed by a reader without a plan', async () => {
    expect((await rules.bob.list('lessons', ['readerIds', 'array-contains', 'bob'])).size).toBe(1);
  });

  it('allows a reader a get', () => assertSucceeds(rules.bob.get(PATH)));

  it.each(['cat', 'visitor'])('denies %s a get', (name) => assertFails(rules[name].get(PATH)));

  it("denies a list of another user's assigned lessons", () =>
    assertFails(rules.cat.list('lessons', ['readerIds', 'array-contains', 'bob'])));

  it("denies a reader the author's other lessons", () =>
    assertFails(rules.bob.list('lessons', ['authorId', '==', 'ann'])));

  it('denies a removed student a get', async () => {
    await rules.seedDocuments({ [PATH]: createLesson({ readerIds: [] }) });
    await assertFails(rules.bob.get(PATH));
  });

  it('allows its author to publish an edit', () =>
    assertSucceeds(
      rules.ann.sendWrite('set', PATH, { fields: createLesson({ title: 'Power chords' }) }),
    ));

  it.each(LOCKED_PLANS)('denies an edit with plan %s', async (plan) => {
    await rules.setPlan('ann', plan);
    await assertFails(rules.ann.update(PATH, { title: 'Power chords' }));
  });

  it.each(['bob', 'cat'])('denies an edit by %s', (name) =>
    assertFails(rules[name].update(PATH, { title: 'Power chords' })),
  );

  it.each(INVALID_FIELDS)('denies an edit to %s', (description, fields) =>
    assertFails(rules.ann.update(PATH, fields)),
  );

  it('allows deletion by an author whose plan expired', async () => {
    await rules.setPlan('ann', 'expired');
    await assertSucceeds(rules.ann.sendWrite('delete', PATH));
  });

  it.each(['bob', 'cat'])('denies deletion by %s', (name) => assertFails(rules[name].delete(PATH)));
});
