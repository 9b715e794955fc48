module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
        {
            // In a library, the resolver would turn `import '..'` into our index.js.
            exclude: (file) => Boolean(file?.includes('node_modules')),
            plugins: [['module-resolver', { cwd: __dirname, root: ['./src'], alias: { res: './res' } }]]
        }
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } }
};
