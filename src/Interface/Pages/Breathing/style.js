import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export const SIDE = 232;
const DOT = 18;

export default StyleSheet.create({
    square: { width: SIDE, height: SIDE, margin: DOT },
    outline: { borderWidth: 1.5, borderColor: colors.accentLine, borderRadius: 6 },
    breath: { margin: 10, borderRadius: 20, backgroundColor: colors.accentWash },
    dot: {
        position: 'absolute',
        top: -DOT / 2,
        left: -DOT / 2,
        width: DOT,
        height: DOT,
        borderRadius: DOT / 2,
        backgroundColor: colors.accent,
        boxShadow: `0 0 18px ${colors.accent}`
    }
});
