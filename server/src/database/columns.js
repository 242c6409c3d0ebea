/** Turns rows into one array for each field: the parameters of an `unnest(…)` that writes them all at once. */
export const columnsOf = (rows, fields) => fields.map((field) => rows.map((row) => row[field] ?? null));
