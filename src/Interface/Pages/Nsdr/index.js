import { mediaOf } from '@headland/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectGuides } from 'Data/App/Tracks';
import { Button, Card } from 'Interface/Components';
import { ContentMissing, DownloadLine, PracticeIntro } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';

export function Nsdr({ navigation }) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const guides = useSelector(selectGuides);
    return (
        <PracticeIntro name='nsdr'>
            {guides.length === 0 && <ContentMissing kind='guides' />}
            {guides.map((guide) => (
                <Card key={guide.id} gap={10}>
                    <DownloadLine media={mediaOf(guide, 'audio')} title={guide.title} />
                    <Button
                        kind='outline'
                        icon='play'
                        onPress={() => playback.play(guide) && navigation.navigate('Player')}
                    >
                        {t('nsdr.play', { minutes: Math.round(guide.durationSec / 60) })}
                    </Button>
                </Card>
            ))}
        </PracticeIntro>
    );
}
