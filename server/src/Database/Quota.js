import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../Refusal.js';

const DAY_SEC = 24 * 60 * 60;

/** An IPv4 address, or an IPv6 /64, within which a phone may pick any address. Some proxies append a port. */
function networkOf(address = '') {
    const host = address.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
    return Buffer.from(ipaddr.isValid(host) ? ipaddr.process(host).toByteArray().slice(0, 8) : []);
}

/** Counts questions in PostgreSQL. `spend` rejects with a 429 Refusal once a limit is reached. */
export function createQuota(database, { secret, perMinute, perDay, totalPerDay }) {
    function limit(keyPrefix, points, duration, message) {
        const table = { storeClient: database, storeType: 'pool', tableName: 'mentor_quotas', tableCreated: true };
        const limiter = new RateLimiterPostgres({ ...table, keyPrefix, points, duration });
        return (key) =>
            limiter.consume(key).catch((outcome) => {
                throw outcome instanceof RateLimiterRes
                    ? new Refusal(429, message, { retryAfterSec: Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)) })
                    : outcome;
            });
    }
    const spendMinute = limit('minute', perMinute, 60, 'Too many questions from this address in a minute');
    const spendDay = limit('day', perDay, DAY_SEC, 'Too many questions from this address in a day');
    const spendTotal = limit('total', totalPerDay, DAY_SEC, 'The mentor has answered all it can in a day');

    return {
        /** Narrowest limit first, so that a client who is refused uses up nobody else's share. */
        async spend(address) {
            const client = createHmac('sha256', secret).update(networkOf(address)).digest('hex');
            await spendMinute(client);
            await spendDay(client);
            await spendTotal('all');
        }
    };
}
