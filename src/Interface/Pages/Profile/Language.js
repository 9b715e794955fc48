import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { changeSettings, selectLanguage } from 'Data/User/Settings';
import { Card, Chip, Line } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { LANGUAGE_CHOICES } from 'Managers/Language';

export function Language() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const current = useSelector(selectLanguage);
    return (
        <Card gap={10}>
            <Line icon='translate' title={t('profile.language')} detail={t('profile.contentLanguage')} />
            <Row wrap gap={8} role='radiogroup' aria-label={t('profile.language')}>
                {LANGUAGE_CHOICES.map((language) => (
                    <Chip
                        key={language}
                        role='radio'
                        checked={language === current}
                        onPress={() => dispatch(changeSettings({ language }))}
                    >
                        {t(`profile.languages.${language}`)}
                    </Chip>
                ))}
            </Row>
        </Card>
    );
}
