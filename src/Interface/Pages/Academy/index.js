import { useTranslation } from 'react-i18next';

import { Banner, Card, Icon, Line, List, Page, Text } from 'Interface/Components';
import { AcademyCard, ContentMissing } from 'Interface/Widgets';
import { sceneArt } from 'res/art';
import { useAcademy } from './back';
import { LessonRow } from './LessonRow';

function ModuleRow({ module: { title, open, toggle, ...figures } }) {
    const { t } = useTranslation();
    return (
        <Card padding={12} aria-expanded={open} onPress={toggle}>
            <Line title={title} detail={t('academy.module', figures)}>
                <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='muted' />
            </Line>
        </Card>
    );
}

const renderRow = ({ item }) => (item.lesson ? <LessonRow lesson={item.lesson} /> : <ModuleRow module={item} />);

export function Academy({ navigation }) {
    const { t } = useTranslation();
    const { rows, todays, todaysDone } = useAcademy();

    const header = (
        <>
            <AcademyCard />
            {todays && (
                <Card
                    top={<Banner source={sceneArt.academy} />}
                    testID='daily-lesson'
                    onPress={() => navigation.navigate('Lesson', { day: todays.day })}
                >
                    <Text variant='label' tone={todaysDone ? 'reason' : 'accent'}>
                        {t(todaysDone ? 'academy.todayDone' : 'academy.today', { number: todays.day })}
                    </Text>
                    <Text variant='title'>{todays.title}</Text>
                    <Text variant='small' tone='muted'>
                        {todays.idea}
                    </Text>
                </Card>
            )}
        </>
    );

    return (
        <Page title={t('tabs.Academy')}>
            <List data={rows} renderItem={renderRow} header={header} empty={<ContentMissing kind='lessons' />} />
        </Page>
    );
}
