// Checks content/ as the server does at start. Given files, it reports only their faults.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { WrittenSchemas } from '@headland/contract';
import { ContentError, loadContent } from '@headland/server';

const kindOf = (file) => path.basename(path.dirname(file));

function faultsIn(root) {
    try {
        loadContent(root);
        return [];
    } catch (error) {
        if (error instanceof ContentError) {
            return error.faults;
        }
        throw error;
    }
}

function faultsOf(file) {
    const [kind, name] = [kindOf(file), path.basename(file)];
    if (!existsSync(file)) {
        return [`${file}: there is no such file`];
    }
    if (!Object.hasOwn(WrittenSchemas, kind)) {
        return [`${file}: must be in one of the folders ${Object.keys(WrittenSchemas).join(', ')}`];
    }
    // A repeated id is reported in the later file, and ends with the name of the earlier.
    return faultsIn(path.join(file, '../..')).filter(
        (fault) => fault.startsWith(`${kind}/${name}: `) || (fault.startsWith(`${kind}/`) && fault.endsWith(` ${name}`))
    );
}

const files = process.argv.slice(2).map((file) => path.resolve(process.env.INIT_CWD ?? '.', file));
const faults = files.length > 0 ? files.flatMap(faultsOf) : faultsIn();

if (faults.length > 0) {
    console.error(faults.join('\n'));
    process.exitCode = 1;
} else {
    console.log('No faults.');
}
