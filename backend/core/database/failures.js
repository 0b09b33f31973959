// SQLite busy or full; PostgreSQL's connection, resource, shutdown, read-only and deadlock codes;
// a broken socket or a full disk.
const OUTAGE_CODE =
  /^(SQLITE_(BUSY|FULL|IOERR)|08...$|53...$|57...$|25P03|25006|40P01|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOSPC))/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|Query read timeout/;

/** Another process's migration has changed the columns of a query that PostgreSQL had planned. */
export const isOutdatedPlan = (error) => error.routine === 'RevalidateCachedQuery';

export const isOutage = (error) =>
  isOutdatedPlan(error) ||
  OUTAGE_CODE.test(error.code ?? '') ||
  OUTAGE_MESSAGE.test(error.message) ||
  error.syscall === 'connect';

export const isDuplicate = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(error.code);
