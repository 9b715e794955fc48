import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { checked } from '@headland/server';
import * as v from 'valibot';

const LOG_MAX_REQUESTS = 1000;
const CORRUPT_EVERY_BYTES = 997;
const PORTAL_PAGE =
    '<!doctype html><title>Wi-Fi login</title><h1>Log in to use this Wi-Fi</h1><button>Connect</button>';

const flag = (name) => v.boolean(`${name} must be true or false`);
const upTo = (name, max) =>
    v.message(v.pipe(v.number(), v.minValue(0), v.maxValue(max)), `${name} must be a number from 0 to ${max}`);
const SWITCHES = {
    offline: flag('offline'),
    delayMs: upTo('delayMs', 600000),
    refuse: flag('refuse'),
    stall: flag('stall'),
    portal: flag('portal'),
    cutAt: v.nullable(upTo('cutAt', 1)),
    corrupt: flag('corrupt')
};
const Change = v.partial(v.strictObject(SWITCHES, `Send an object with any of ${Object.keys(SWITCHES).join(', ')}`));

const isControl = (request) => request.url.startsWith('/dev/');

function flipBytes(body) {
    for (let at = 0; at < body.length; at += CORRUPT_EVERY_BYTES) {
        body[at] ^= 0xff;
    }
}

/** Promises the whole body, sends a share of it, and drops the connection. */
function sendCut(reply, body, share) {
    reply.raw.writeHead(reply.statusCode, { ...reply.getHeaders(), 'content-length': body.length });
    reply.raw.flushHeaders();
    reply.raw.write(body.subarray(0, Math.floor(body.length * share)), () => reply.raw.socket?.end());
}

const NO_FAULTS = {
    offline: false,
    delayMs: 0,
    refuse: false,
    stall: false,
    portal: false,
    cutAt: null,
    corrupt: false
};

/** Adds /dev/switches and /dev/requests, and puts every other route behind them. */
export function addSwitches(server) {
    const switches = { ...NO_FAULTS };
    let requests = [];

    server.get('/dev/switches', async () => switches);
    server.post('/dev/switches', async (request) => Object.assign(switches, checked(Change, request.body)));
    server.delete('/dev/switches', async () => Object.assign(switches, NO_FAULTS));
    server.get('/dev/requests', async () => requests);
    server.delete('/dev/requests', async () => (requests = []));

    server.addHook('onRequest', async (request, reply) => {
        if (isControl(request)) {
            return;
        }
        requests = [...requests, { method: request.method, url: request.url }].slice(-LOG_MAX_REQUESTS);
        if (switches.delayMs > 0 && !switches.offline) {
            await sleep(switches.delayMs, null, { ref: false });
        }
        if (switches.offline) {
            reply.hijack().raw.destroy();
        } else if (switches.stall) {
            reply.hijack();
            request.raw.resume();
        } else if (switches.portal) {
            await reply.type('text/html; charset=utf-8').send(PORTAL_PAGE);
        } else if (switches.refuse) {
            await reply.code(503).send({ error: 'The refuse switch is on' });
        }
    });

    async function spoil(request, reply, payload) {
        // A browser's cache would hide requests from the switches, and keep what they spoiled.
        reply.header('cache-control', 'no-store');
        const { cutAt } = switches;
        const corrupt = switches.corrupt && request.url.startsWith('/media/') && reply.statusCode < 300;
        if (isControl(request) || !payload || request.method === 'HEAD' || (!corrupt && cutAt === null)) {
            return payload;
        }
        const body = payload.pipe ? await buffer(payload) : Buffer.from(payload);
        if (corrupt) {
            flipBytes(body);
        }
        // Never settling keeps Fastify from finishing a reply that was cut.
        return cutAt === null ? body : new Promise(() => sendCut(reply, body, cutAt));
    }
    // A route's own hook runs last, so this sees each answer as the real backend would send it.
    server.addHook('onRoute', (route) => {
        route.onSend = [route.onSend ?? [], spoil].flat();
    });
}
