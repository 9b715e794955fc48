import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';

export default StyleSheet.create({
    image: { aspectRatio: 2 },
    reframe: { marginTop: 6, paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colors.accent }
});
