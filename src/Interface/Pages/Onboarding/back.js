import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { createProfile } from 'Data/User/Profile';
import { usePersonForm } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';

export function useOnboarding() {
    const dispatch = useDispatch();
    const { reminders } = useServices();
    const form = usePersonForm();
    const [remind, setRemind] = useState(true);

    // The profile comes first, so that no answer to the system's question can hold anything up.
    const begin = async () => {
        const person = form.check();
        if (person && (await dispatch(createProfile(person))) && remind) {
            await reminders.turnOn();
        }
    };

    return { form, remind, setRemind, begin };
}
