import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { buffer, text } from 'node:stream/consumers';
import which from 'which';

/**
 * A program on PATH or a file on disk, with a sentence on how to get it.
 *
 * @typedef {{ command: string, hint: string } | { file: string, hint: string }} Tool
 */

/** Throws one error that lists every missing tool and how to get it. */
export function requireTools(tools) {
    const missing = tools
        .filter((tool) => !(tool.command ? which.sync(tool.command, { nothrow: true }) : existsSync(tool.file)))
        .map((tool) => `${tool.command ?? tool.file} was not found. ${tool.hint}`);
    if (missing.length > 0) {
        throw new Error([...new Set(missing)].join('\n'));
    }
}

/**
 * Runs a program with `input` on its standard input. A failure rejects with the end of what it printed.
 *
 * @returns {Promise<{ stdout: Buffer, stderr: string }>}
 */
export async function run(command, args, input) {
    const child = spawn(command, args);
    // A program that fails stops reading. Its exit code and message say more than the broken pipe does.
    child.stdin.on('error', () => {});
    child.stdin.end(input);
    const [stdout, stderr, [code]] = await Promise.all([
        buffer(child.stdout),
        text(child.stderr),
        once(child, 'close')
    ]);
    if (code !== 0) {
        throw new Error(`${command} failed: ${stderr.trim().split('\n').slice(-3).join('\n')}`);
    }
    return { stdout, stderr };
}
