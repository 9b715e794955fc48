import axios, { AxiosError } from 'axios';

import { sha256 } from './Catalogue';

export const BACKEND_URL = 'https://backend.test';

const LOGIN_PAGE = '<html>Log in to this Wi-Fi</html>';
const PARTS = 10;

/**
 * The far side of the network, on Jest's clock. `fault` is one of 'offline', 'refuse', 'stall', 'portal', 'cut' and
 * 'corrupt', and applies to the paths that match `faultAt`.
 */
export function createNetwork(catalogue) {
    const network = { requests: [], questions: [], fault: null, faultAt: /./, latencyMs: 20, flagged: false };

    const wait = (ms, signal) =>
        new Promise((resolve, reject) => {
            const timer = ms === Infinity ? null : setTimeout(resolve, ms);
            signal.onabort = () => {
                clearTimeout(timer);
                reject(new Error('Aborted'));
            };
        });
    network.note = (path) => {
        network.requests.push(path);
        return network.faultAt.test(path) ? network.fault : null;
    };

    function answer({ url, headers, params, data }) {
        const packs = Object.entries(catalogue.packs).flatMap(([kind, named]) =>
            Object.entries(named).map(([name, items]) => ({
                kind,
                name,
                hash: sha256(JSON.stringify(items)),
                url: `/content/${kind}/${name}`
            }))
        );
        const version = sha256(JSON.stringify(packs));
        const pack = packs.find((one) => one.url === url);
        const routes = {
            '/content/manifest': () => (headers['If-None-Match']?.includes(version) ? null : { version, packs }),
            '/herald': () => [{ ...catalogue.story, title: `Story of ${params.date}`, date: params.date }],
            '/mentor': () => ({
                reply: `Advice ${network.questions.push(JSON.parse(data).text)}`,
                flagged: network.flagged,
                crisis: network.crisis
            })
        };
        return pack ? catalogue.packs[pack.kind][pack.name] : routes[url]();
    }

    network.axios = axios.create({
        async adapter(config) {
            const fault = network.note(config.url);
            await wait(fault === 'stall' ? config.timeout : network.latencyMs, config.signal);
            const code = { offline: 'ERR_NETWORK', stall: 'ERR_NETWORK', refuse: 'ERR_BAD_RESPONSE' }[fault];
            if (code) {
                throw new AxiosError(fault, code, config, null, fault === 'refuse' ? { status: 503 } : undefined);
            }
            const body = answer(config);
            const json = JSON.stringify(body);
            const spoiled = {
                portal: LOGIN_PAGE,
                cut: json.slice(0, json.length * 0.3),
                corrupt: json.replace(/"(id|day|hash)"/g, '"x"')
            }[fault];
            return { status: body || spoiled ? 200 : 304, data: spoiled ?? json, headers: {}, config };
        }
    });

    network.fetch = async (url, { signal }) => {
        const { pathname } = new URL(url);
        const fault = network.note(pathname);
        await wait(network.latencyMs, signal);
        if (fault === 'offline') {
            throw new Error('No connection');
        }
        const whole = catalogue.media.get(pathname);
        const bytes =
            { portal: new TextEncoder().encode(LOGIN_PAGE), corrupt: whole.map((byte) => byte ^ 1) }[fault] ?? whole;
        let sent = 0;
        async function read() {
            await wait(fault === 'stall' && sent === 3 ? Infinity : network.latencyMs, signal);
            if (fault === 'cut' && sent === 3) {
                throw new Error('The connection was reset');
            }
            return {
                done: sent === PARTS,
                value: bytes.subarray((sent * bytes.length) / PARTS, (++sent * bytes.length) / PARTS)
            };
        }
        return {
            ok: fault !== 'refuse',
            status: fault === 'refuse' ? 503 : 200,
            body: { getReader: () => ({ read }) }
        };
    };
    return network;
}
