import { Buffer } from 'buffer';

// jszip accepts stream input only if a global `Buffer` exists when it loads. Hermes has none.
globalThis.Buffer ??= Buffer;
