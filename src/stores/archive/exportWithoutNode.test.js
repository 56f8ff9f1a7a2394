import { buildSync } from 'esbuild';
import { runInNewContext } from 'node:vm';
import { FULL_LIBRARY, TRACK } from '../../../tests/support/archiveFixtures';
import { AUDIO_BYTES, loadFullLibrary } from '../../../tests/support/archiveHelpers';
import { readZipContents } from '../../../tests/support/zipFixtures';

// Hermes, React Native and Expo provide these. The realm has no Buffer, process or streams.
const PHONE_GLOBALS = { console, setTimeout, setImmediate, TextDecoder, TextEncoder };

// Bundles with the "browser" field, as Metro does, which selects JSZip's minified build. Typed
// arrays are shared with the test's realm, because JSZip checks them with instanceof.
function loadInPhoneRealm(modulePath) {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve(modulePath)],
    bundle: true,
    write: false,
    platform: 'browser',
    globalName: 'bundle',
  });
  return runInNewContext(`${outputFiles[0].text}; bundle`, {
    ...PHONE_GLOBALS,
    Uint8Array,
    ArrayBuffer,
  });
}

it('streams a valid export in a realm without Node.js globals', async () => {
  const { services, stores } = await loadFullLibrary();
  const { createExportStore } = loadInPhoneRealm('./createExportStore');
  const [file] = await createExportStore(services, stores)
    .getState()
    .writeExport({ includesAudio: true }, {});

  const contents = await readZipContents(await file.readBytes());
  const manifest = JSON.parse(Buffer.from(contents['manifest.json']));
  expect(Buffer.from(contents[manifest.songs[0].path]).toString()).toContain(
    FULL_LIBRARY.songs[0].title,
  );
  expect(
    manifest.audio.map(({ id, path }) => [id, Buffer.compare(contents[path], AUDIO_BYTES)]),
  ).toEqual([[TRACK.id, 0]]);
});
