import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's global TextDecoder supports UTF-8 only, and jschardet needs a global one that supports
// every encoding in decodeText.js.
globalThis.TextDecoder = TextDecoder;
