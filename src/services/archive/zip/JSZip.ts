// Import jszip from here only: whichever module loads it first decides whether it accepts streams.
import './bufferGlobal';

export { default as JSZip, type JSZipFileOptions } from 'jszip';
