import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'Interface/Components';
import { useServices } from 'Managers/Services';
import { colors } from 'res/themes';

/**
 * The system's date or time picker. iOS draws it in place; Android's is a dialog, opened by a button that shows
 * `text`. Keep `onChange` stable: Android resets an open dialog whenever it changes.
 */
export function MomentPicker({ mode, value, text, label, onChange, testID }) {
    const { i18n } = useTranslation();
    const { os, views, locale } = useServices().device;
    const [open, setOpen] = useState(false);
    const close = useCallback(() => setOpen(false), []);
    const pick = useCallback(
        (_, date) => {
            close();
            onChange(date);
        },
        [close, onChange]
    );
    const shared = { mode, value, testID, accessibilityLabel: label, onValueChange: pick };

    if (os === 'ios') {
        return (
            <views.DateTimePicker
                {...shared}
                display='compact'
                themeVariant='dark'
                accentColor={colors.accent}
                locale={`${i18n.language}-${locale.country()}`}
            />
        );
    }
    return (
        <>
            <Button kind='outline' label={`${label}, ${text}`} onPress={() => setOpen(true)}>
                {text}
            </Button>
            {open && (
                <views.DateTimePicker
                    {...shared}
                    onDismiss={close}
                    is24Hour={locale.uses24Hours()}
                    startOnYearSelection={mode === 'date'}
                />
            )}
        </>
    );
}
