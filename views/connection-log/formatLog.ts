import type {LogEntry} from '../../store/connectionLog';

/** Plain text for sharing: one line for each entry, with its time in UTC. */
export function formatLog(entries: readonly LogEntry[]): string {
  return entries
    .map(
      ({timestampMs, source, message}) =>
        `${new Date(timestampMs).toISOString()} [${source}] ${message}`,
    )
    .join('\n');
}
