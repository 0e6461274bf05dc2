// babel-plugin-inline-import replaces each of these imports with the file's text.
import librarySource from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

/** 1.8 MB of text: load this module only with a dynamic import. */
export const PDF_JS_SOURCES = [workerSource, librarySource];
