const ROWS_NAMED = 5;

/** Remarks for the preview. Each is made once, with the rows that it concerns. */
export class Notices {
  private readonly rows = new Map<string, Set<number>>();

  add(remark: string, row: number): void {
    this.rows.set(
      remark,
      (this.rows.get(remark) ?? new Set<number>()).add(row),
    );
  }

  list(): string[] {
    return [...this.rows].map(([remark, rows]) => {
      const named = [...rows].slice(0, ROWS_NAMED).join(', ');
      const more = rows.size - ROWS_NAMED;
      const label = rows.size === 1 ? 'Row' : 'Rows';
      return `${label} ${named}${more > 0 ? ` and ${more} more` : ''}: ${remark}`;
    });
  }
}
