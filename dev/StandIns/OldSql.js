const NEWER_THAN_3_9 = {
    UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
    RETURNING: /\bRETURNING\b/i,
    'window functions and FILTER': /\)\s*(OVER|FILTER)\b/i,
    'row values': /(WHERE|AND|OR|ON|SET)\s*\(\s*[\w.?]+\s*(,\s*[\w.?]+\s*)+\)\s*(=|<|>|!|IN\b)/i,
    'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
    JSON: /\bJSONB?(_\w+)?\s*\(|->/i,
    FTS5: /\bFTS5\b/i,
    'DROP and RENAME COLUMN': /\bALTER\s+TABLE\s+\S+\s+(DROP|RENAME\s+(?!TO\b))/i,
    'NULLS FIRST and LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
    'generated columns and STRICT': /\bGENERATED\s+ALWAYS\b|\)\s*STRICT\b/i,
    'RIGHT and FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
    'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
    'this function':
        /\b(IIF|UNIXEPOCH|CONCAT|CONCAT_WS|STRING_AGG|SUBSTRING|FORMAT|FLOOR|CEIL|POW|SIGN|OCTET_LENGTH)\s*\(/i
};

/** sql.js is far newer than Android 7's SQLite, so every statement in the preview and the tests passes this first. */
export function refuseNewSql(sql) {
    const code = sql.replace(/'[^']*'/g, "''");
    const feature = Object.keys(NEWER_THAN_3_9).find((name) => NEWER_THAN_3_9[name].test(code));
    if (feature) {
        throw new Error(`SQLite 3.9 lacks ${feature}: ${sql}`);
    }
    if (!/^[A-Z]/.test(code) || /;\s*\S/.test(code)) {
        throw new Error(`The library takes one statement, starting with its keyword: ${sql}`);
    }
}
