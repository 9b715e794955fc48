import { DarkTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors, fonts, type } from 'res/themes';

const plainFace = { fontFamily: fonts.sans, fontWeight: 'normal' };

/** res/themes as Paper reads it. Our type styles are its text variants. */
export const paperTheme = {
    // Paper's Babel plugin cannot import MD3DarkTheme without all of Paper.
    ...DefaultTheme,
    dark: true,
    fonts: { ...configureFonts({ config: { ...plainFace, letterSpacing: 0 } }), ...type },
    colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        background: colors.ground,
        surface: colors.sheet,
        onSurface: colors.text,
        onSurfaceVariant: colors.muted,
        outline: colors.track,
        outlineVariant: colors.line,
        error: colors.emotion
    }
};

export const navigationTheme = {
    dark: true,
    colors: {
        ...DarkTheme.colors,
        primary: colors.accent,
        background: colors.ground,
        card: colors.ground,
        text: colors.text,
        border: colors.line
    },
    fonts: { regular: plainFace, medium: plainFace, bold: plainFace, heavy: plainFace }
};
