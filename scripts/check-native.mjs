// Checks the phone builds as far as that can be done with no SDK. It compiles no Kotlin, Java, Swift or Objective-C.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { bundleRelease, compileBytecode, ensure, reactNative, read, run } from './native-tools.mjs';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const PHONES = ['android', 'ios'];
const OUT = path.resolve('node_modules/.cache/check-native');
const NOT_SHIPPED = /^(dev|e2e|server|scripts|content)\/|^(src\/.*)?__tests__\//;

function autolinking() {
    const { project, dependencies } = JSON.parse(reactNative('config'));
    const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
        (name) => name !== 'react-native' && readdirSync(`node_modules/${name}`).some((file) => /\.podspec$/.test(file))
    );
    for (const phone of PHONES) {
        ensure(project[phone], `There is no ${phone} project.`);
        const unlinked = native.filter((name) => !dependencies[name]?.platforms[phone]);
        ensure(unlinked.length === 0, `Not linked on ${phone}: ${unlinked.join(', ')}.`);
    }
    return `${native.length} libraries link on both phones`;
}

function codegen() {
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    const counts = PHONES.map((phone) => {
        const folder = `${OUT}/${phone}`;
        run(process.execPath, script, '--path', process.cwd(), '--targetPlatform', phone, '--outputPath', folder);
        const sources = readdirSync(folder, { recursive: true }).filter((file) => /\.(java|mm|cpp|h)$/.test(file));
        ensure(sources.length > 0, `Nothing was generated for ${phone}.`);
        return `${sources.length} sources for ${phone}`;
    });
    return counts.join(', ');
}

/** Android takes the whole folder; iOS needs each font named twice. */
function iosFonts() {
    const [plist, project] = ['ios/Headland/Info.plist', 'ios/Headland.xcodeproj/project.pbxproj'].map(read);
    const fontsIn = (folder) => readdirSync(folder).filter((file) => file.endsWith('.ttf'));
    const ours = fontsIn('res/fonts');
    const all = [...ours, ...fontsIn('node_modules/@react-native-vector-icons/material-design-icons/fonts')];
    for (const font of all) {
        ensure(plist.includes(`<string>${font}</string>`), `${font} is not among UIAppFonts in Info.plist.`);
    }
    for (const font of ours) {
        ensure(project.includes(`${font} in Resources */,`), `${font} is not among the Xcode target's resources.`);
    }
    return `${all.length} are registered`;
}

function iosReleaseAddress() {
    const env = { ...process.env, CONFIGURATION: 'Release', SRCROOT: path.resolve('ios'), ENVFILE: `${OUT}/env` };
    const accepts = (address) => {
        writeFileSync(env.ENVFILE, `BACKEND_URL=${address}\n`);
        return spawnSync('sh', ['ios/check-backend-url.sh'], { env }).status === 0;
    };
    ensure(accepts('https://example.org/api'), 'An HTTPS address was refused.');
    ensure(!accepts('http://example.org/api') && !accepts(''), 'An address without HTTPS was accepted.');
    return 'only HTTPS passes';
}

function bundle(phone) {
    const modules = bundleRelease(phone, 'index.js', `${OUT}/${phone}`);
    ensure(modules.includes('index.js'), 'The source map does not list the files of this project.');
    const strays = modules.filter((file) => NOT_SHIPPED.test(file));
    ensure(strays.length === 0, `These must not ship: ${strays.join(', ')}.`);

    const megabytes = (compileBytecode(`${OUT}/${phone}`) / 1e6).toFixed(2);
    return `${modules.length} modules, none from dev/, ${megabytes} MB of Hermes bytecode`;
}

const CHECKS = {
    Autolinking: autolinking,
    Codegen: codegen,
    'iOS fonts': iosFonts,
    'iOS release address': iosReleaseAddress,
    'Android bundle': () => bundle('android'),
    'iOS bundle': () => bundle('ios')
};

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
for (const [name, check] of Object.entries(CHECKS)) {
    try {
        console.log(`ok    ${name}: ${check()}`);
    } catch (error) {
        console.error(`FAIL  ${name}: ${error.message}`);
        process.exitCode = 1;
    }
}
