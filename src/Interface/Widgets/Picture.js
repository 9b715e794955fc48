import { mediaOf } from '@headland/contract';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSaved } from 'Data/Live/Downloads';
import { Icon } from 'Interface/Components';
import { useServices } from 'Managers/Services';
import { colors } from 'res/themes';

/** An item's cover or image. It is saved the first time it is shown, and from then on works offline. */
export function Picture({ item, name = 'cover', style }) {
    const { device, downloads } = useServices();
    const { Image } = device.views;
    const media = useMemo(() => mediaOf(item, name), [item, name]);
    const saved = useSelector((state) => selectSaved(state, media));

    useEffect(() => {
        downloads.save(media);
    }, [downloads, media, saved]);

    return (
        <View aria-hidden style={[styles.frame, style]}>
            {saved ? (
                <Image
                    source={{ uri: device.files.uri(saved.file) }}
                    style={StyleSheet.absoluteFill}
                    onError={() => downloads.locate(media, { thorough: true })}
                />
            ) : (
                <Icon name='image-filter-hdr' tone='dim' />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.sheet }
});
