// SQLSTATE: connection, resources, shutdown or cancellation, deadlock, idle
// transaction, read-only standby. Then Node's socket and DNS codes.
const OUTAGE_CODE =
  /^(08|53|57|40P01|25P03|25006|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;
// pg reports a lost connection by message alone.
const OUTAGE_MESSAGE = /Connection terminated|is not queryable|timeout expired/;

export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  return (
    error.name === 'KnexTimeoutError' ||
    error.syscall === 'connect' ||
    OUTAGE_CODE.test(error.code ?? '') ||
    OUTAGE_MESSAGE.test(error.message)
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === '23503';
}
