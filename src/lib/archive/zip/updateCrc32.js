const REVERSED_POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;

function createTable(bitCount) {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let value = byte;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1)
      value = value & 1 ? REVERSED_POLYNOMIAL ^ (value >>> 1) : value >>> 1;
    return value;
  });
}

// TABLES[n] holds the CRC of a byte that is followed by n zero bytes.
const TABLES = [8, 16, 24, 32].map(createTable);

/**
 * Returns the unsigned CRC-32 of the data that gave `crc`, followed by `bytes`. Start with 0.
 * It uses slicing-by-4 on little-endian words, because Hermes has no JIT and audio is large.
 */
export function updateCrc32(crc, bytes) {
  const [table0, table1, table2, table3] = TABLES;
  const isAligned = bytes.byteOffset % BYTES_PER_WORD === 0;
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  const alignedBytes = isAligned ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let value = ~crc;
  for (let index = 0; index < wordCount; index += 1) {
    value ^= words[index];
    value =
      table3[value & 0xff] ^
      table2[(value >> 8) & 0xff] ^
      table1[(value >> 16) & 0xff] ^
      table0[value >>> 24];
  }
  for (let index = wordCount * BYTES_PER_WORD; index < bytes.length; index += 1)
    value = table0[(value ^ bytes[index]) & 0xff] ^ (value >>> 8);
  return ~value >>> 0;
}
