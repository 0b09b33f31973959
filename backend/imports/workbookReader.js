// A worker thread. A small workbook can unpack into more cells than memory holds, and a thread can be
// given a limit and run out of it without ending the process.
import { parentPort, workerData } from 'node:worker_threads';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

async function sheetNames() {
  const names = [];
  await readXlsx(workerData, { sheets: ({ name }) => void names.push(name) });
  return names;
}

async function rowsOf(sheet) {
  // Streaming skips the zip's checksums, so a damaged file would give wrong figures. This read checks them.
  await readXlsx(workerData, { sheets: [sheet], maxRows: 1 });
  const rows = [];
  for await (const { index, values } of streamXlsxRows(workerData, { sheet })) {
    if (values.some((cell) => cell !== null)) rows.push({ number: index + 1, cells: values });
  }
  return rows;
}

/** The library reports a tab that holds only a chart as a missing worksheet. */
const noneIfChart = (error) => (/missing worksheet file/.test(error.message) ? [] : Promise.reject(error));

const sheets = [];
for (const name of await sheetNames()) sheets.push({ name, rows: await rowsOf(name).catch(noneIfChart) });
parentPort.postMessage(sheets);
