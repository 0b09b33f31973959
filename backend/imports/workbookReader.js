// A worker thread. A small workbook can unpack into more cells than memory holds, and a thread can be
// given a limit and run out of it without ending the process.
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';

// The library halves its chunks whenever one takes 7 ms, and copies every row so far after each. Past half
// a million rows the copy alone takes that long, and reading takes minutes. With this thread's clock
// stopped, the chunks only grow.
Date.now = () => 0;

parentPort.postMessage(await readWorkbook(Buffer.from(workerData.buffer)));
