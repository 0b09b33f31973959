// Which moment a stock file describes. Everything that happened after it is kept.
import { formatDateTime } from '#rules/nzTime';
import { DAY } from '../core/time.js';
import { NEVER_COUNTED } from '../stock/countTimes.js';
import { lastDepartureAt, OLDEST_COUNT_DAYS } from '../stock/departures.js';
import { AS_COUNTED_NOW, FileProblem } from './report.js';
import { earlierCountTime } from './runs.js';

async function chooseTime(store, { countedAt, savedAt, fileHash, runId }) {
  if (countedAt != null) return [countedAt, 'as given'];
  // Copying or downloading a file makes it look newly saved, and would bring back the goods sold since.
  const earlier = await earlierCountTime(store, fileHash, runId);
  if (earlier != null) return [earlier, 'as when this same file was imported before'];
  const now = store.clock.now();
  if (savedAt == null || savedAt > now) return [now, 'when the import began'];
  return [Math.max(savedAt, NEVER_COUNTED), 'when the file was last saved'];
}

/** A file's count time, which goes in the report with its reason. `file.countedAt` is one that staff gave. */
export async function settleCountTime(store, report, file) {
  const [countedAt, reason] = await chooseTime(store, file);
  report.countTime = `Counted ${formatDateTime(countedAt)}, ${reason}.`;
  const tooOld = countedAt < store.clock.now() - OLDEST_COUNT_DAYS * DAY;
  if (tooOld && (await lastDepartureAt(store)) !== null) {
    throw new FileProblem(
      `${report.countTime} That is over ${OLDEST_COUNT_DAYS} days ago, too long to take off the goods that ` +
        `have left since. Use a newer file or, if these figures are right today, ${AS_COUNTED_NOW}.`,
    );
  }
  return countedAt;
}
