import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFileSync } from 'node:fs';
import { createArrangementDocument } from '../../../dev/backend/communityDocuments';
import {
  createOwnerFeed,
  createSearchFeed,
  FOLLOWING_FEED,
  LATEST_FEED,
} from '../../../src/lib/arrangements/feeds';
import { PAGE_SIZE } from '../../../src/lib/arrangements/queries';
import { createRange } from '../../../src/lib/numbers';
import { createDocumentAdapter } from '../../../src/services/account/firebase/createDocumentAdapter';
import { readFeedPage } from '../../../src/stores/arrangements/readFeedPage';
import { createQueryStore } from '../../../src/stores/remote/createQueryStore';
import { createTestSong } from '../../support/songFixtures';
import { setUpServer } from '../support/setUpServer';

const READER_ID = 'reader';
const OWNER_COUNT = 2;
const SMALL_COUNT = 30;
const LARGE_COUNT = 10000;
const BATCH_SIZE = 1000;
const SEED_TIMEOUT_MS = 5 * 60 * 1000;
const FEEDS = [LATEST_FEED, FOLLOWING_FEED, createSearchFeed('a'), createOwnerFeed('owner0')];
const DOCUMENT = createArrangementDocument(createTestSong({ title: 'A' }), {});

// This project has the real rules and no triggers.
const server = setUpServer();
let environment;
let documentAdapter;

// Three arrangements share each createdAt, so a page can end inside a tie.
const getCreatedAt = (index) => new Date(1000 + Math.floor(index / 3));

async function storeArrangements(startIndex, endIndex) {
  const { firestore } = server.services;
  for (let batchStart = startIndex; batchStart < endIndex; batchStart += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const index of createRange(batchStart, Math.min(batchStart + BATCH_SIZE, endIndex) - 1)) {
      const fields = { ownerId: `owner${index % OWNER_COUNT}`, createdAt: getCreatedAt(index) };
      batch.set(firestore.doc(`arrangements/${index}`), { ...DOCUMENT, ...fields });
      if (index < SMALL_COUNT || index % 100 === 0)
        batch.set(firestore.doc(`feedItems/${index}`), {
          ...fields,
          followerId: READER_ID,
          arrangementId: String(index),
        });
    }
    await batch.commit();
  }
}

/** Resolves to a page of `feed`, with the number of documents that each of its queries returned. */
async function readPage(feed, startAfter) {
  const documentCounts = [];
  const queryStore = createQueryStore({
    async requestServer(runRequest) {
      const documents = await runRequest(documentAdapter);
      documentCounts.push(documents.length);
      return documents;
    },
  });
  const page = await readFeedPage(
    { ...feed.getQuery(READER_ID), startAfter },
    queryStore.getState().readQuery,
  );
  return { ...page, documentCounts };
}

const readDocumentCounts = () =>
  Promise.all(FEEDS.map(async (feed) => (await readPage(feed)).documentCounts));

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: process.env.GCLOUD_PROJECT,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  documentAdapter = createDocumentAdapter({
    firestore: environment.authenticatedContext(READER_ID).firestore(),
  });
});

beforeEach(async () => {
  const { firestore } = server.services;
  await environment.clearFirestore();
  await firestore.doc(`entitlements/${READER_ID}`).set({ tier: 'lifetime', expiresAt: null });
  for (const index of createRange(0, OWNER_COUNT - 1))
    await firestore
      .doc(`profiles/owner${index}`)
      .set({ handle: `owner${index}`, displayName: 'Ava' });
  await storeArrangements(0, SMALL_COUNT);
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

it.each([LATEST_FEED, FOLLOWING_FEED])(
  'pages through $name without a gap or a repeat',
  async (feed) => {
    const ids = [];
    let page;
    do {
      page = await readPage(feed, page?.lastDocument);
      ids.push(...page.entries.map(({ id }) => Number(id)));
    } while (page.lastDocument);
    expect(ids.sort((a, b) => a - b)).toEqual(createRange(0, SMALL_COUNT - 1));
  },
);

it(
  'reads a page with the same queries from 10,000 arrangements as from 30',
  async () => {
    const smallCounts = await readDocumentCounts();
    await storeArrangements(SMALL_COUNT, LARGE_COUNT);
    const largeCounts = await readDocumentCounts();
    expect(smallCounts.map(({ length }) => length)).toEqual([2, 3, 2, 2]);
    expect(largeCounts.map(({ length }) => length)).toEqual([2, 3, 2, 2]);
    expect(Math.max(...largeCounts.flat())).toBe(PAGE_SIZE);
  },
  SEED_TIMEOUT_MS,
);
