import type { LocalFile } from '../../device/DeviceServices';
import { getLocalFiles, type OutboxEntry } from '../outbox/Mutation';

/** Present on a row while the outbox holds a change to it. */
export interface PendingState {
  localState?: 'sending' | 'failed';
  /** The entry that Retry and Discard act on: the failed one, or else the oldest. */
  outboxEntryId?: string;
  /** Files that are not attachments yet. */
  localFiles?: LocalFile[];
}

/** Server rows by id, onto which outbox entries are replayed. */
export class PendingRows<Row extends PendingState & { id: string }> {
  private readonly rowsById: Map<string, Row>;

  constructor(rows: Row[]) {
    this.rowsById = new Map(rows.map((row) => [row.id, row]));
  }

  getRows(): Row[] {
    return [...this.rowsById.values()];
  }

  getRow(rowId: string | null | undefined): Row | undefined {
    return rowId ? this.rowsById.get(rowId) : undefined;
  }

  /** Stores a row with no pending mark, for a change too small to show as pending. */
  setRow(row: Row): void {
    this.rowsById.set(row.id, row);
  }

  setPendingRow(row: Row, entry: OutboxEntry): void {
    const localFiles = [...(row.localFiles ?? []), ...getLocalFiles(entry.mutation)];
    this.setRow({ ...row, ...getPendingMark(row, entry), localFiles });
  }

  deleteRow(rowId: string): void {
    this.rowsById.delete(rowId);
  }
}

function getPendingMark(row: PendingState, entry: OutboxEntry): PendingState {
  if (entry.status === 'failed') {
    return { localState: 'failed', outboxEntryId: entry.id };
  }
  if (entry.status === 'queued' && !row.localState) {
    return { localState: 'sending', outboxEntryId: entry.id };
  }
  return {};
}

/** Whether `entry` changes the scope `scopeId` and its result is not yet cached at `revision`. */
export function isEntryUnapplied(entry: OutboxEntry, scopeId: string, revision = 0): boolean {
  return entry.mutation.scopeId === scopeId && (entry.revision ?? Infinity) > revision;
}
