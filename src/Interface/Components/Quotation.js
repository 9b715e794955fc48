import { StyleSheet } from 'react-native';

import { Stack } from 'Interface/Primitives';
import { colors } from 'res/themes';
import { Text } from './Text';

/** A quote with its author and source. It shows nothing while the quote's pack has yet to arrive. */
export function Quotation({ quote, plain }) {
    if (!quote) {
        return null;
    }
    return (
        <Stack gap={4} fill={plain} style={!plain && styles.ruled}>
            <Text variant='quote' selectable>
                {quote.text}
            </Text>
            <Text variant='small' tone='muted'>{`${quote.author} · ${quote.source}`}</Text>
        </Stack>
    );
}

const styles = StyleSheet.create({
    ruled: { marginVertical: 8, paddingLeft: 16, borderLeftWidth: 2, borderLeftColor: colors.accent }
});
