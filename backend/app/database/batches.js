// SQLite refuses a statement with very many parameters.
const ROWS_PER_STATEMENT = 500;

export function* batchesOf(items, size = ROWS_PER_STATEMENT) {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
