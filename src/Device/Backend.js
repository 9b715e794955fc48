import { ManifestSchema, ReplySchema, REQUEST_TIMEOUT_MS, ServedSchemas } from '@headland/contract';
import { safeParse } from 'valibot';

import { SECOND } from 'Constants/Time';
import { Failure } from 'Utils/Failure';

/** The backend's address as it is set in .env. Plain HTTP is for development builds only. */
export function backendAddress(setting, { allowHttp }) {
    const address = (setting ?? '').trim().replace(/\/+$/, '');
    if (!(allowHttp ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i).test(address)) {
        throw new Error(
            `BACKEND_URL in .env must be an ${allowHttp ? 'HTTP or ' : ''}HTTPS address, not "${address}".`
        );
    }
    return address;
}

function reasonOf(error, waitedMs) {
    if (error.response?.status >= 400) {
        return 'refused';
    }
    // Android reports a timeout as a plain network error, so only the wait tells them apart.
    return waitedMs > REQUEST_TIMEOUT_MS - SECOND ? 'timeout' : 'unreachable';
}

/** Calls reject with a Failure: 'unreachable', 'timeout', 'refused' (4xx, 5xx) or 'invalid' (not our JSON). */
export function createBackend(axios, baseURL, now) {
    const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });

    async function request(schema, config) {
        const sentAt = now();
        const response = await client.request(config).catch((error) => {
            throw new Failure(reasonOf(error, now() - sentAt), error);
        });
        if (response.status === 304) {
            return null;
        }
        const { success, output } = safeParse(schema, response.data, { abortEarly: true });
        if (!success) {
            throw new Failure('invalid');
        }
        return output;
    }

    return {
        /** Resolves with null when `version` is still the latest. */
        manifest: (version, signal) =>
            request(ManifestSchema, {
                url: '/content/manifest',
                headers: version ? { 'If-None-Match': `W/"${version}"` } : {},
                validateStatus: (status) => status === 200 || status === 304,
                signal
            }),
        pack: ({ kind, url }, signal) => request(ServedSchemas[kind], { url, signal }),
        herald: (date, signal) => request(ServedSchemas.stories, { url: '/herald', params: { date }, signal }),
        ask: (text, language, signal) =>
            request(ReplySchema, {
                method: 'post',
                url: '/mentor',
                data: { text },
                headers: { 'Accept-Language': language },
                signal
            }),
        /** The hash in the address keeps a cache from answering with an earlier version. */
        mediaUrl: ({ path, sha256 }) => `${baseURL}${path}?v=${sha256.slice(0, 16)}`
    };
}
