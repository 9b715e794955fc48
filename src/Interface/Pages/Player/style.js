import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    cover: { flexGrow: 100, minHeight: 140, borderRadius: 24, boxShadow: `0 16px 56px ${colors.accentWash}` },
    controls: { flexGrow: 1, maxHeight: 130, justifyContent: 'space-evenly' }
});
