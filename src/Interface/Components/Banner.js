import { Image, StyleSheet, View } from 'react-native';

/** One of our drawn landscapes, as wide as its parent. */
export function Banner({ source, ratio = 1026 / 330, style }) {
    return (
        <View aria-hidden style={[styles.frame, { aspectRatio: ratio }, style]}>
            <Image source={source} style={styles.picture} fadeDuration={0} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', overflow: 'hidden' },
    picture: { width: '100%', height: '100%' }
});
