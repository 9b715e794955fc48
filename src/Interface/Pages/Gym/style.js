import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    streak: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.line },
    day: { width: 22, height: 22, borderRadius: 11, overflow: 'hidden', backgroundColor: colors.line },
    today: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.clear },
    initial: { letterSpacing: 0, fontSize: 11 },
    action: { marginTop: 8 }
});
