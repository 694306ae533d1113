// A connection can go silent without closing, as after a failover or behind a stuck proxy. A
// timeout cannot tell that from a long statement, so the watchdog asks PostgreSQL which it is.
import { coalesced } from "@tendbook/domain/utils/turns.js";
import pg from "pg";

const CHECK_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 5000;

// Each step is taken once a connection has been silent for so many checks.
const CHECKS_UNTIL_PING = 1;
const CHECKS_UNTIL_PROBE = 2;
const CHECKS_UNTIL_CLOSE = 4;

const TOO_MANY_CONNECTIONS = "53300";

// These settings make PostgreSQL release the locks of a process that it no longer hears from. The
// pings keep a healthy transaction from being idle for that long.
const SET_UP_SESSION = `select pg_backend_pid() as pid, now()::text as "connectedAt",
  set_config('idle_in_transaction_session_timeout', '40s', false),
  set_config('tcp_keepalives_idle', '20s', false),
  set_config('tcp_keepalives_interval', '5s', false),
  set_config('tcp_user_timeout', '40s', false)`;

// A backend that started later has only reused the pid.
const TERMINATE_BACKENDS = `select pg_terminate_backend(pid) from pg_stat_activity
  join json_to_recordset($1) as abandoned (pid integer, "connectedAt" timestamptz) using (pid)
  where backend_start <= "connectedAt" and usename = current_user`;

const SELECT_BUSY_BACKENDS = `select pid, wait_event_type = 'Lock' as "isBlocked"
  from pg_stat_activity where pid = any($1) and wait_event_type is distinct from 'Client'`;

/** On a new connection, terminates the `abandoned` backends and returns the busy ones of `pids`. */
const probeBackends = async (config, { pids, abandoned }) => {
  const connection = new pg.Client({ ...config, query_timeout: PROBE_TIMEOUT_MS });
  // The error also rejects the call under way.
  connection.on("error", () => {});
  try {
    await connection.connect();
    await connection.query(TERMINATE_BACKENDS, [JSON.stringify(abandoned)]);
    return (await connection.query(SELECT_BUSY_BACKENDS, [pids])).rows;
  } finally {
    // Not awaited, because this connection may go silent too.
    connection.end();
  }
};

/** Closes each watched connection that is silent although its backend is not busy. */
export const createWatchdog = (config, logger, checkIntervalMs = CHECK_INTERVAL_MS) => {
  const sessions = new Set();
  /** The backends of closed connections, which may still hold locks. */
  let abandoned = [];

  const findBusyBackends = async () => {
    const hasSuspect = [...sessions].some(({ silentChecks }) => silentChecks >= CHECKS_UNTIL_PROBE);
    if (!hasSuspect && !abandoned.length) return [];
    const pids = [...sessions].map(({ pid }) => pid);
    try {
      const busyBackends = await probeBackends(config, { pids, abandoned });
      abandoned = [];
      return busyBackends;
    } catch (error) {
      // A full server is reachable, so its silence is more likely work than a fault.
      return error.code === TOO_MANY_CONNECTIONS ? pids.map((pid) => ({ pid })) : [];
    }
  };

  const countSilence = (session, isBusy) => {
    const { bytesRead } = session.socket;
    session.silentChecks = isBusy || bytesRead > session.bytesRead ? 0 : session.silentChecks + 1;
    session.bytesRead = bytesRead;
    // An error is a sign of life too.
    if (session.silentChecks === CHECKS_UNTIL_PING) session.ping().catch(() => {});
  };

  const abandonSession = (session) => {
    const { pid, connectedAt, socket } = session;
    logger.warn({ backendPid: pid }, "closing a silent database connection");
    sessions.delete(session);
    abandoned.push({ pid, connectedAt });
    socket.destroy(new Error("The database connection went silent."));
  };

  const { run: checkSessions } = coalesced(async () => {
    const busyBackends = new Map((await findBusyBackends()).map((row) => [row.pid, row]));
    for (const session of sessions) countSilence(session, busyBackends.has(session.pid));

    const isDead = ({ silentChecks }) => silentChecks >= CHECKS_UNTIL_CLOSE;
    if (![...sessions].some(isDead)) return;
    // Those that wait for a lock may be dead too, and would each hold it in turn until found out.
    for (const session of sessions) {
      if (isDead(session) || busyBackends.get(session.pid)?.isBlocked) abandonSession(session);
    }
  });
  const timer = setInterval(checkSessions, checkIntervalMs).unref();

  return {
    /** `connection` is a connected pg client. */
    watch: async (connection) => {
      const session = {
        socket: connection.connection.stream,
        ping: () => connection.query("select 1"),
        bytesRead: 0,
        silentChecks: 0,
      };
      sessions.add(session);
      connection.once("end", () => sessions.delete(session));
      const [{ pid, connectedAt }] = (await connection.query(SET_UP_SESSION)).rows;
      Object.assign(session, { pid, connectedAt });
    },
    stop: () => clearInterval(timer),
  };
};
