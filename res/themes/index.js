export const colors = {
    ground: '#08151F',
    night: '#020609',
    sheet: '#10232F',
    raised: '#16303F',
    text: '#EEF2F4',
    muted: '#A3B6C4',
    dim: '#6F7F8B',
    line: '#A3B6C426',
    track: '#A3B6C433',
    pressed: '#A3B6C422',
    scrim: '#020609B8',
    accent: '#F0C27F',
    accentLine: '#F0C27F88',
    accentWash: '#F0C27F1F',
    onAccent: '#1A1206',
    reason: '#8FD8CE',
    emotion: '#F2A08C',
    clear: 'transparent'
};

/** Two stops each, as [colour, opacity]. */
export const gradients = {
    accent: [
        ['#F6D9A0', 1],
        ['#E9A66B', 1]
    ],
    card: [
        [colors.muted, 0.15],
        [colors.muted, 0.06]
    ]
};

/** PostScript names, which are also the names of the files. Weight comes from the face, never from fontWeight. */
export const fonts = {
    serif: 'Spectral-Regular',
    serifMedium: 'Spectral-Medium',
    serifItalic: 'Spectral-Italic',
    sans: 'HindVadodara-Regular',
    sansMedium: 'HindVadodara-Medium',
    sansBold: 'HindVadodara-SemiBold'
};

const face = (fontFamily, fontSize, lineHeight, more) => ({
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: 'normal',
    letterSpacing: 0,
    ...more
});

export const type = {
    giant: face(fonts.serif, 52, 68),
    display: face(fonts.serif, 29, 38),
    situation: face(fonts.serif, 22, 31),
    title: face(fonts.serifMedium, 21, 28),
    quote: face(fonts.serifItalic, 20, 28),
    lead: face(fonts.sans, 17, 26),
    body: face(fonts.sans, 16, 24),
    strong: face(fonts.sansBold, 16, 23),
    small: face(fonts.sans, 14, 20),
    smallStrong: face(fonts.sansBold, 14, 20),
    label: face(fonts.sansBold, 12, 18, { letterSpacing: 1.1, textTransform: 'uppercase' })
};

export const sizes = { margin: 24, gap: 12, radius: 16, target: 44 };
