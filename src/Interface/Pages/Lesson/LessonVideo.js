import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Notice, PlayButton } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { DownloadLine } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { sceneArt } from 'res/art';
import { clockTime } from 'Utils/Numbers';
import { useVideo } from './back';
import styles from './style';

export function LessonVideo({ media, durationSec }) {
    const { t } = useTranslation();
    const { Video } = useServices().device.views;
    const { uri, failed, start, fail } = useVideo(media);
    return (
        <Stack gap={4}>
            <Stack center style={styles.screen}>
                {uri ? (
                    <Video
                        source={{ uri }}
                        controls
                        resizeMode='contain'
                        ignoreSilentSwitch='ignore'
                        onError={fail}
                        style={StyleSheet.absoluteFill}
                    />
                ) : (
                    <>
                        <Banner source={sceneArt.welcome} ratio={16 / 9} style={styles.poster} />
                        <PlayButton icon={failed ? 'refresh' : 'play'} label={t('lesson.play')} onPress={start} />
                    </>
                )}
            </Stack>
            <DownloadLine media={media} title={t('lesson.video', { length: clockTime(durationSec) })} />
            {failed && <Notice fault>{t('lesson.videoFailed')}</Notice>}
        </Stack>
    );
}
