// PostgreSQL's classes 22 and 23 are bad values and broken constraints.
const DATA_FAULT = /^(2[23]...$|SQLITE_(CONSTRAINT|TOOBIG|MISMATCH))/;

/** A fault that the same input would meet again, unlike an outage or a full disk. */
export const isCausedByData = (error: unknown): error is Error =>
  error instanceof TypeError ||
  error instanceof RangeError ||
  (error instanceof Error && 'code' in error && DATA_FAULT.test(String(error.code)));
