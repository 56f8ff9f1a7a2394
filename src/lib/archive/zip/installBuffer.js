import { Buffer } from 'buffer';

// JSZip accepts a stream as input only if a global Buffer exists when it loads. Hermes has none.
globalThis.Buffer ??= Buffer;
