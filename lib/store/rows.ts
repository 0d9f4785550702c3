import { UserError } from "@/lib/errors";

interface Row {
  id: string;
}

export function getRow<TRow extends Row>(rows: TRow[], id: string): TRow {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new UserError("This item no longer exists.");
  return row;
}

/** Returns `rows` itself when `changes` equal the stored values, so `updatedAt` is not refreshed. */
export function updateRow<TRow extends Row>(
  rows: TRow[],
  id: string,
  changes: NoInfer<Partial<TRow>>,
): TRow[] {
  const current = getRow(rows, id);
  const updated = { ...current, ...changes };
  if (JSON.stringify(updated) === JSON.stringify(current)) return rows;
  return rows.map((row) => (row === current ? updated : row));
}

/** Returns `rows` itself when every row is kept, so the table is not serialised again. */
export function filterRows<TRow>(rows: TRow[], shouldKeep: (row: TRow) => boolean): TRow[] {
  const keptRows = rows.filter(shouldKeep);
  return keptRows.length === rows.length ? rows : keptRows;
}

export function deleteRow<TRow extends Row>(rows: TRow[], id: string): TRow[] {
  return filterRows(rows, (row) => row.id !== id);
}

export function collectIds(rows: Row[]): Set<string> {
  return new Set(rows.map((row) => row.id));
}
