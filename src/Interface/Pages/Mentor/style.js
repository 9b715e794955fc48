import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    question: {
        alignSelf: 'flex-end',
        marginLeft: 40,
        marginTop: 8,
        padding: 12,
        borderRadius: sizes.radius,
        borderBottomRightRadius: 4,
        backgroundColor: colors.accentWash
    },
    status: { justifyContent: 'flex-end' },
    reply: { marginRight: 20, borderBottomLeftRadius: 4 },
    input: { maxHeight: 130 }
});
