import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Notice, Text } from 'Interface/Components';
import { areaArt } from 'res/art';
import styles from './style';

export function DailyCard({ scenario, done, onOpen }) {
    const { t } = useTranslation();
    const [area] = scenario.tags;
    return (
        <Card top={<Banner source={areaArt[area]} />}>
            <Text variant='label' tone={done ? 'reason' : 'muted'}>
                {`${t(done ? 'gym.done' : 'gym.today')} · ${t(`areas.${area}`)}`}
            </Text>
            <Text variant='title'>{scenario.title}</Text>
            {done && <Notice icon='sprout-outline'>{scenario.tryToday}</Notice>}
            <Button kind={done ? 'outline' : 'main'} testID='daily-scenario' onPress={onOpen} style={styles.action}>
                {t(done ? 'gym.reread' : 'gym.face')}
            </Button>
        </Card>
    );
}
