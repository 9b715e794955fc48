import { StyleSheet } from 'react-native';

import { colors, sizes } from 'res/themes';

export default StyleSheet.create({
    shelf: { marginHorizontal: -sizes.margin },
    shelfContent: { paddingHorizontal: sizes.margin },
    grid: { gap: sizes.gap },
    tile: { alignSelf: 'flex-start' },
    cover: { aspectRatio: 10 / 7, borderRadius: sizes.radius },
    caption: { paddingTop: 6, paddingRight: 26, minHeight: 50 },
    badge: { width: 32, height: 32, borderRadius: 16, backgroundColor: colors.scrim },
    playBadge: { position: 'absolute', left: 8, bottom: 8 },
    timer: { position: 'absolute', top: 2, right: 2, alignItems: 'center', justifyContent: 'center' },
    download: { position: 'absolute', right: -10, bottom: 0 }
});
