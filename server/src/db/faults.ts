// PostgreSQL's classes 22 and 23 are bad values and broken constraints.
const DATA_FAULT = /^(2[23]...$|SQLITE_(CONSTRAINT|TOOBIG|MISMATCH))/;
// Class 08 is a broken connection; 57P and 53300 a server that is stopping, starting or full.
const OUTAGE = /^(08...|57P0.|53300|E(CONN\w+|\w+UNREACH|NOTFOUND|AI_AGAIN|TIMEDOUT|PIPE))$/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|connect ENOENT)|not queryable$/;

export const codeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

/** A fault that the same input would meet again, unlike an outage or a full disk. */
export const isCausedByData = (error: unknown): error is Error =>
  error instanceof TypeError || error instanceof RangeError || DATA_FAULT.test(codeOf(error));

/** PostgreSQL cannot be reached just now. */
export const isOutage = (error: unknown) =>
  OUTAGE.test(codeOf(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message));

export const isOutOfSpace = (error: unknown) => ['SQLITE_FULL', '53100'].includes(codeOf(error));

export const isUniqueViolation = (error: unknown) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(codeOf(error));
