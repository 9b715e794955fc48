import { StyleSheet } from 'react-native';

import { colors, fonts, sizes, type } from 'res/themes';

const bold = { fontFamily: fonts.sansBold, fontWeight: 'normal' };

export const markdownStyles = {
    body: { ...type.lead, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: 14 },
    strong: { ...bold, color: colors.accent },
    em: { fontFamily: fonts.serifItalic, fontStyle: 'normal' },
    heading1: type.title,
    heading2: type.title,
    heading3: type.strong,
    blockquote: { backgroundColor: colors.clear, borderColor: colors.accent }
};

export default StyleSheet.create({
    screen: { aspectRatio: 16 / 9, borderRadius: sizes.radius, overflow: 'hidden', backgroundColor: colors.night },
    poster: { position: 'absolute', top: 0, left: 0, opacity: 0.7 }
});
