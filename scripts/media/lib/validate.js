import * as v from 'valibot';

/** Returns `value` as parsed by a valibot schema, or throws one error that names `what` and each wrong field. */
export function validate(schema, value, what) {
    const result = v.safeParse(schema, value);
    if (!result.success) {
        const faults = result.issues.map((issue) => `\n  ${v.getDotPath(issue) ?? 'value'}: ${issue.message}`);
        throw new Error(`${what} is not valid:${faults.join('')}`);
    }
    return result.output;
}
