import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { updateCrc32 } from './updateCrc32';

// A gzip stream ends with the CRC-32 and the length of its data.
const getZlibCrc = (bytes) => gzipSync(bytes).subarray(-8).readUInt32LE();

it('equals the CRC of zlib wherever the data is split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40 }), fc.nat(40), (bytes, splitIndex) => {
      const crc = updateCrc32(
        updateCrc32(0, bytes.subarray(0, splitIndex)),
        bytes.subarray(splitIndex),
      );
      expect(crc).toBe(getZlibCrc(bytes));
    }),
  );
});
