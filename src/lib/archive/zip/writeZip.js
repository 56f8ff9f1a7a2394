import './installBuffer';
import JSZip from 'jszip';

// The part of a Node.js readable stream that JSZip uses. JSZip resumes each input when its turn
// comes. It pauses one only at creation, because writeZip never pauses the output.
function createInputStream() {
  const listeners = {};
  const stream = {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return stream;
    },
    emit: (eventName, value) => listeners[eventName](value),
    pause: () => stream,
  };
  stream.resumed = new Promise((resolve) => {
    stream.resume = resolve;
  });
  return stream;
}

/**
 * Writes a zip through `appendBytes(bytes)`, holding one chunk in memory at a time. An entry is
 * `{ path, readChunks(onChunk) }`, and must await `onChunk(bytes)`, which is the backpressure.
 */
export async function writeZip(entries, appendBytes) {
  const zip = new JSZip();
  const inputs = entries.map((entry) => ({ entry, stream: createInputStream() }));
  for (const { entry, stream } of inputs)
    zip.file(entry.path, stream, { binary: true, createFolders: false });

  const pendingChunks = [];
  async function flushChunks() {
    for (const bytes of pendingChunks.splice(0)) await appendBytes(bytes);
  }
  const generated = new Promise((resolve, reject) => {
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true })
      .on('data', (bytes) => pendingChunks.push(bytes))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });

  for (const { entry, stream } of inputs) {
    await Promise.race([stream.resumed, generated]);
    await entry.readChunks((bytes) => {
      stream.emit('data', bytes);
      return flushChunks();
    });
    stream.emit('end');
  }
  await generated;
  await flushChunks();
}
