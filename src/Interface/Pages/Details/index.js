import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectProfile, updateProfile } from 'Data/User/Profile';
import { Button, Page, Scroll } from 'Interface/Components';
import { PersonFields, usePersonForm } from 'Interface/Widgets';

export function Details({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const form = usePersonForm(useSelector(selectProfile));

    const save = async () => {
        const person = form.check();
        if (person && (await dispatch(updateProfile(person)))) {
            navigation.popTo('Tabs');
        }
    };

    return (
        <Page
            title={t('person.title')}
            onBack={navigation.goBack}
            footer={<Button onPress={save}>{t('common.save')}</Button>}
        >
            <Scroll>
                <PersonFields form={form} />
            </Scroll>
        </Page>
    );
}
