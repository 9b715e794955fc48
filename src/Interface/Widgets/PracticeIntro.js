import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Line, Page, Scroll, Text, XpPill } from 'Interface/Components';
import { sceneArt } from 'res/art';
import { PRACTICE_MIN_SEC } from 'Rules/Xp';
import { clockTime } from 'Utils/Numbers';

/** The page before and after a practice: how it goes, the `result` of the one just logged, and its settings. */
export function PracticeIntro({ name, result, onBegin, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const unpaid = result?.durationSec < PRACTICE_MIN_SEC ? 'practices.tooShort' : 'practices.capped';
    return (
        <Page
            title={t(`${name}.title`)}
            onBack={navigation.goBack}
            footer={onBegin && <Button onPress={onBegin}>{t('common.begin')}</Button>}
        >
            <Scroll>
                {result && (
                    <Card tone='reason' role='status'>
                        <Line
                            icon='check-circle'
                            title={t('practices.logged', { length: clockTime(result.durationSec) })}
                            detail={result.xp === 0 && t(unpaid)}
                        >
                            <XpPill xp={result.xp} />
                        </Line>
                    </Card>
                )}
                <Card top={<Banner source={sceneArt[name]} />}>
                    <Text>{t(`${name}.how`)}</Text>
                </Card>
                {children}
            </Scroll>
        </Page>
    );
}
