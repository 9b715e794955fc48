import { useTranslation } from 'react-i18next';

import { Banner, Card, Line, Page, Scroll, Tile } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { sceneArt } from 'res/art';

const GRID = [
    [
        { page: 'Mentor', words: 'mentor', icon: 'forum-outline' },
        { page: 'Journal', words: 'journal', icon: 'notebook-outline' }
    ],
    [
        { page: 'LifeCalendar', words: 'life', icon: 'dots-grid' },
        { page: 'Herald', words: 'herald', icon: 'newspaper-variant-outline' }
    ]
];

export function More({ navigation }) {
    const { t } = useTranslation();
    return (
        <Page title={t('more.title')} onBack={navigation.goBack}>
            <Scroll>
                <Card
                    top={<Banner source={sceneArt.welcome} ratio={1.9} />}
                    onPress={() => navigation.navigate('Rooms')}
                >
                    <Line icon='headphones' title={t('rooms.title')} detail={t('more.rooms')} />
                </Card>
                {GRID.map((row, index) => (
                    <Row key={index}>
                        {row.map(({ page, words, icon }) => (
                            <Tile
                                key={page}
                                icon={icon}
                                title={t(`${words}.title`)}
                                detail={t(`more.${words}`)}
                                onPress={() => navigation.navigate(page)}
                            />
                        ))}
                    </Row>
                ))}
            </Scroll>
        </Page>
    );
}
