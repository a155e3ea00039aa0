const BATCH_SIZE = 500;

/** A statement for `executeInBatches` that deletes one batch of the rows of `table` that meet `condition`. */
export function buildBatchDeleteSql(table: string, condition: string): string {
  return `DELETE FROM ${table}
    WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE}))`;
}
