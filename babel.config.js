module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', { cwd: __dirname, root: ['./src'], alias: { res: './res' } }],
        'react-native-worklets/plugin'
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } }
};
