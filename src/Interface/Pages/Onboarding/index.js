import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Page, Scroll, Text, Toggle } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { PersonFields } from 'Interface/Widgets';
import { sceneArt } from 'res/art';
import { useOnboarding } from './back';

export function Onboarding() {
    const { t } = useTranslation();
    const { form, remind, setRemind, begin } = useOnboarding();
    return (
        <Page title={t('onboarding.title')}>
            <Scroll gap={20}>
                <Card top={<Banner source={sceneArt.welcome} ratio={1.9} />}>
                    <Text variant='title'>{t('onboarding.promise')}</Text>
                    <Text variant='small' tone='muted'>
                        {t('onboarding.how')}
                    </Text>
                </Card>
                <PersonFields form={form} />
                <Toggle
                    title={t('profile.reminder')}
                    detail={t('onboarding.reminder')}
                    value={remind}
                    onChange={setRemind}
                />
                <Stack fill />
                <Button testID='begin' onPress={begin}>
                    {t('common.begin')}
                </Button>
            </Scroll>
        </Page>
    );
}
