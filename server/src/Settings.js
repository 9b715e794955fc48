import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const text = (...steps) => v.pipe(v.string(), ...steps);
const list = (...steps) =>
    text(
        v.transform((value) => value.split(/[\s,]+/).filter(Boolean)),
        v.nonEmpty(),
        ...steps
    );
const described = (schema, hint) => ({ schema, hint });

function whole(fallback, min = 1, max = 1e9) {
    const schema = text(v.digits(), v.transform(Number), v.minValue(min), v.maxValue(max));
    return described(v.optional(schema, String(fallback)), `a whole number from ${min} to ${max}`);
}

function isWebAddress(value) {
    const url = URL.parse(value);
    return /^https?:$/.test(url?.protocol) && !url.username && !url.password;
}

/** A range of /0 would trust every client. */
function isProxy(value) {
    const [address, bits] = value.split('/');
    return (
        NAMED_RANGES.includes(value) ||
        (isIP(address) > 0 && (bits === undefined || (ipaddr.isValidCIDR(value) && bits > 0)))
    );
}

const pemFile = v.optional(
    text(
        v.check(existsSync),
        v.transform((file) => readFileSync(file))
    )
);

const SHARED = {
    DATABASE_URL: described(
        text(v.regex(/^postgres(ql)?:\/\//)),
        "PostgreSQL's address, postgres://user:password@host/database"
    ),
    MODEL_URL: described(
        text(v.check(isWebAddress)),
        "your model server's address, such as http://127.0.0.1:11434/v1, with no password in it"
    ),
    MODEL_NAME: described(text(), 'the name under which that server offers the model'),
    MODEL_KEY: described(v.optional(text(v.regex(/^[!-~]+$/))), "the model server's API key, in ASCII with no spaces")
};

export const SERVER_SETTINGS = {
    ...SHARED,
    TRUST_PROXY: described(
        v.union([
            v.pipe(
                v.literal('none'),
                v.transform(() => false)
            ),
            list(v.everyItem(isProxy))
        ]),
        '"none" if clients connect directly, or the addresses or CIDR ranges of your proxies, separated by commas'
    ),
    QUOTA_SECRET: described(
        text(v.minLength(32)),
        'at least 32 random characters (openssl rand -hex 32), the same on every instance'
    ),
    HOST: described(v.optional(text(v.regex(/^\S+$/)), '127.0.0.1'), 'the address to listen on'),
    PORT: whole(8080, 0, 65535),
    TLS_CERT: described(pemFile, 'the path of a PEM certificate chain'),
    TLS_KEY: described(pemFile, 'the path of its PEM private key'),
    MENTOR_PER_MINUTE: whole(30),
    MENTOR_PER_DAY: whole(200),
    MENTOR_TOTAL_PER_DAY: whole(10000)
};

export const HERALD_SETTINGS = {
    ...SHARED,
    HERALD_FEEDS: described(
        // An address may itself hold commas.
        text(
            v.transform((value) => value.split(/,?\s+,?|,(?=https?:|$)/).filter(Boolean)),
            v.everyItem(isWebAddress)
        ),
        'the http or https addresses of RSS or Atom feeds, separated by commas or spaces'
    )
};

/** Reads the given settings from the environment. Throws with a line for each that is wrong, quoting no value. */
export function readSettings(wanted, env) {
    const faults = [];
    const settings = Object.entries(wanted).map(([name, { schema, hint }]) => {
        const value = env[name]?.trim() || undefined;
        const { success, output } = v.safeParse(schema, value);
        if (!success) {
            faults.push(`${name} is ${value ? 'not valid' : 'missing'}. Set it to ${hint}.`);
        }
        return [name, output];
    });
    if (faults.length > 0) {
        throw new Error(faults.join('\n'));
    }
    return Object.fromEntries(settings);
}

/** What `createChatModel` takes. */
export const modelIn = ({ MODEL_URL, MODEL_NAME, MODEL_KEY }) => ({ url: MODEL_URL, name: MODEL_NAME, key: MODEL_KEY });
