const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1)
    value = value & 1 ? REVERSED_POLYNOMIAL ^ (value >>> 1) : value >>> 1;
  return value;
});

/** Returns the unsigned CRC-32 of the data that gave `crc`, followed by `bytes`. Start with 0. */
export function updateCrc32(crc, bytes) {
  const table = CRC_TABLE;
  const { length } = bytes;
  let value = ~crc;
  for (let index = 0; index < length; index += 1)
    value = table[(value ^ bytes[index]) & 0xff] ^ (value >>> 8);
  return ~value >>> 0;
}
