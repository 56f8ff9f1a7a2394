/** Returns a picked file that holds `content`, a string (stored as UTF-8) or a Uint8Array. */
export function createMemoryFile(name, content, uri = `memory://${name}`) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    uri,
    size: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
