import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Stack } from 'Interface/Primitives';
import { colors, sizes } from 'res/themes';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

const QUERY_MAX_CHARS = 200;

/** A text field with its label above and its fault below. A `bare` one shows its label as the placeholder. */
export function Field({ label, bare, fault, fill, style, ...props }) {
    return (
        <Stack gap={6} fill={fill}>
            {!bare && (
                <Text variant='label' tone='muted'>
                    {label}
                </Text>
            )}
            <TextInput
                mode='outlined'
                aria-label={label}
                placeholder={bare ? label : undefined}
                error={Boolean(fault)}
                keyboardAppearance='dark'
                {...props}
                outlineStyle={styles.outline}
                style={[styles.input, !props.multiline && styles.oneLine, style]}
            />
            {Boolean(fault) && <Notice fault>{fault}</Notice>}
        </Stack>
    );
}

export function SearchField({ label, value, onChangeText }) {
    const { t } = useTranslation();
    return (
        <View>
            <Field
                bare
                role='searchbox'
                label={label}
                value={value}
                onChangeText={onChangeText}
                maxLength={QUERY_MAX_CHARS}
                autoCorrect={false}
                autoCapitalize='none'
                enterKeyHint='search'
                contentStyle={styles.query}
            />
            <Stack center style={styles.end}>
                {value ? (
                    <IconButton icon='close' label={t('common.clearSearch')} onPress={() => onChangeText('')} />
                ) : (
                    <Icon name='magnify' tone='muted' />
                )}
            </Stack>
        </View>
    );
}

const styles = StyleSheet.create({
    input: { backgroundColor: colors.sheet },
    oneLine: { height: 50 },
    outline: { borderRadius: 12, borderWidth: 1 },
    query: { marginRight: sizes.margin },
    end: { position: 'absolute', top: 0, right: 2, bottom: 0, width: sizes.target }
});
