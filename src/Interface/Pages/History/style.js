import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    chart: { height: 90, alignItems: 'flex-end' },
    column: { flex: 1, minHeight: 2, borderRadius: 2, backgroundColor: colors.track },
    earned: { backgroundColor: colors.accent }
});
