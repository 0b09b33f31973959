// A small workbook can unpack into gigabytes, so its parts are measured as they stream past before any is read.
import yauzl from 'yauzl';
import { MOST_ROW_BYTES } from '../limits.js';
import { FileProblem } from '../report.js';

const MOST_UNPACKED_BYTES = 400 * 1024 * 1024;
const WINDOW_BYTES = 16 * 1024;

export const TOO_MANY_CELLS =
  'The workbook has too many cells. Delete any stray ones far from the table, or save it as "CSV UTF-8".';
const GIANT_CELL = `A cell in the workbook holds over ${MOST_ROW_BYTES / 1024} kB. Clear it and save again.`;

async function refuseLongRun(stream, marker) {
  let run = 0;
  for await (const chunk of stream) {
    for (let at = 0; at < chunk.length; at += WINDOW_BYTES) {
      const window = chunk.subarray(at, at + WINDOW_BYTES);
      run = window.includes(marker) ? 0 : run + window.length;
      if (run > MOST_ROW_BYTES) throw new FileProblem(GIANT_CELL);
    }
  }
}

export async function refuseOversized(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const parts = [];
  for await (const entry of zip.eachEntry()) parts.push(entry);
  const unpacked = parts.reduce((sum, part) => sum + part.uncompressedSize, 0);
  if (unpacked > MOST_UNPACKED_BYTES) {
    throw new FileProblem(
      `The workbook unpacks to over ${MOST_UNPACKED_BYTES / 2 ** 20} MB. Clear any giant cell, or save the sheet as "CSV UTF-8".`,
    );
  }
  for (const part of parts.filter(({ fileName }) => /(sheet[^/]*|sharedStrings)\.xml$/i.test(fileName))) {
    // A shared string's formatting may break it into any number of short runs.
    await refuseLongRun(await zip.openReadStreamPromise(part), /strings/i.test(part.fileName) ? 'si>' : '<');
  }
}
