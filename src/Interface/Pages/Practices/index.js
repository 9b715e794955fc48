import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { practiceTotals } from 'Data/User/Practices';
import { Banner, Card, Line, Notice, Page, Scroll } from 'Interface/Components';
import { useRecords } from 'Managers/Records';
import { sceneArt } from 'res/art';
import { PRACTICE_DAILY_CAP, PRACTICE_XP } from 'Rules/Xp';

const PAGES = { breathing: 'Breathing', nsdr: 'Nsdr', shuffle: 'Shuffle' };

export function Practices({ navigation }) {
    const { t } = useTranslation();
    const today = useSelector(selectToday);
    const read = useCallback((db) => practiceTotals(db.progress.read, today), [today]);
    const { data } = useRecords('progress', read);

    return (
        <Page title={t('tabs.Practices')}>
            <Scroll>
                <Notice icon='star-four-points-outline'>
                    {t('practices.today', { count: 0, ...data, each: PRACTICE_XP, cap: PRACTICE_DAILY_CAP })}
                </Notice>
                {Object.entries(PAGES).map(([name, page]) => (
                    <Card
                        key={name}
                        padding={14}
                        top={<Banner source={sceneArt[name]} />}
                        onPress={() => navigation.navigate(page)}
                    >
                        <Line title={t(`${name}.title`)} detail={t(`${name}.summary`)} />
                    </Card>
                ))}
            </Scroll>
        </Page>
    );
}
