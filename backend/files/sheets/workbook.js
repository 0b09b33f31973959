import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SAVE_AS } from '../limits.js';
import { FileProblem } from '../report.js';
import { HEADER_WITHIN_ROWS, likeliestHeader, likeliestOf, noHeader } from './header.js';
import { refuseOversized, TOO_MANY_CELLS } from './workbookSize.js';

const CHUNK_ROWS = 5000;
const HEAP_MB = 768;

export async function openWorkbook(bytes, layout) {
  const { header, rows } = await readSheet(bytes, layout).catch((error) => {
    if (error instanceof FileProblem) throw error;
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw new FileProblem(TOO_MANY_CELLS);
    throw new FileProblem(`The file is damaged, or is not an .xlsx workbook. ${SAVE_AS}`);
  });
  async function* chunks() {
    for (let from = 0; from < rows.length; from += CHUNK_ROWS) {
      yield { rows: rows.slice(from, from + CHUNK_ROWS), fraction: from / rows.length };
    }
  }
  return { header, chunks };
}

async function readSheet(bytes, layout) {
  await refuseOversized(bytes);
  const file = new Uint8Array(bytes);
  const reader = new Worker(new URL('./workbookReader.js', import.meta.url), {
    workerData: { file, topRows: HEADER_WITHIN_ROWS },
    transferList: [file.buffer],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    execArgv: [],
  });
  try {
    const [sheets] = await once(reader, 'message');
    const { name, header } = chooseSheet(sheets, layout);
    reader.postMessage({ name, header });
    const [rows] = await once(reader, 'message');
    if (!rows) throw new FileProblem(TOO_MANY_CELLS);
    return { header, rows };
  } finally {
    await reader.terminate();
  }
}

function chooseSheet(sheets, layout) {
  const headed = sheets.map(({ name, rows }) => ({ name, header: likeliestHeader(rows, layout) }));
  const found = headed.filter(({ header }) => header?.isHeader);
  if (found.length === 0) throw noHeader(likeliestOf(headed.map(({ header }) => header)), layout);
  if (found.length === 1) return found[0];
  const names = found.map(({ name }) => `"${name}"`).join(', ');
  throw new FileProblem(
    `Several sheets could be meant (${names}). Hide or delete all but the one to import.`,
  );
}
