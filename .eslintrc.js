/** The folders of src/, top to bottom. A file imports only from its own layer and those below it. */
const LAYERS = [
    'App',
    'Interface/Navigation',
    'Interface/Pages',
    'Interface/Global',
    'Interface/Widgets',
    'Interface/Components',
    'Interface/Primitives',
    'Class',
    'Managers',
    'Data/App',
    'Data/User',
    'Data/Live',
    'Device',
    'Rules',
    'Utils',
    'Constants'
].map((layer) => [`./src/${layer}`, `./src/${layer}.js`]);

const upward = LAYERS.slice(1).map((target, i) => ({
    target,
    from: LAYERS.slice(0, i + 1).flat(),
    message: 'Imports run down the layers of src/.'
}));
const intoDev = {
    target: ['./index.js', './App.js', './src', './res', './contract', './server', './scripts'],
    from: './dev',
    message: 'Only tests import from dev/.'
};

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['import'],
    env: { es2022: true },
    ignorePatterns: ['node_modules/', 'android/', 'ios/', 'build/', 'test-results/', '!.eslintrc.js'],
    settings: {
        'import/resolver': { node: { paths: [`${__dirname}/src`, __dirname], extensions: ['.js', '.mjs'] } },
        'import/ignore': ['node_modules']
    },
    rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...upward, intoDev] }],
        'no-bitwise': 'off'
    },
    overrides: [
        { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
        {
            files: ['server/**', 'contract/**', 'scripts/**', 'dev/**', 'e2e/**', '**/__tests__/**'],
            env: { node: true }
        },
        { files: ['dev/**', 'e2e/**'], env: { browser: true }, rules: { 'react-native/no-inline-styles': 'off' } },
        { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } }
    ]
};
