import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Stack } from 'Interface/Primitives';
import { sizes } from 'res/themes';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A screen's header, body and footer, clear of the status bar and the keyboard. With `onBack` it has a way back and a
 * small title; without, it is a tab and has a large one.
 */
export function Page({ title, eyebrow, onBack, backIcon = 'arrow-left', actions, footer, children }) {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior='padding' style={[styles.page, { paddingTop: top + sizes.gap }]}>
            <Row gap={0} style={[styles.header, onBack && styles.withBack]}>
                {onBack && (
                    <IconButton
                        icon={backIcon}
                        label={t(backIcon === 'arrow-left' ? 'common.back' : 'common.close')}
                        onPress={onBack}
                    />
                )}
                <Stack fill gap={0}>
                    {eyebrow}
                    {Boolean(title) && (
                        <Text variant={onBack ? 'title' : 'display'} role='heading' numberOfLines={2}>
                            {title}
                        </Text>
                    )}
                </Stack>
                {actions}
            </Row>
            {children}
            {footer && (
                <Stack gap={4} style={styles.footer}>
                    {footer}
                </Stack>
            )}
        </KeyboardAvoidingView>
    );
}

/** A page's scrolling body. */
export function Scroll({ gap = sizes.gap, ...props }) {
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps='handled'
            {...props}
            contentContainerStyle={[styles.body, { gap }]}
        />
    );
}

/** A row that scrolls sideways, out into the page's margins. */
export function Sideways({ gap = 8, children }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={styles.row}
            contentContainerStyle={[styles.rowContent, { gap }]}
        >
            {children}
        </ScrollView>
    );
}

const Gap = () => <Stack style={styles.gap} />;

/** A page's body as a list that draws only the rows near the screen. */
export function List({ header, empty, ...props }) {
    return (
        <FlatList
            tabIndex={0}
            keyboardShouldPersistTaps='handled'
            initialNumToRender={8}
            windowSize={5}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={header ? <Stack style={styles.listHeader}>{header}</Stack> : null}
            ListEmptyComponent={empty || null}
            contentContainerStyle={styles.body}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    header: { minHeight: 56, paddingLeft: sizes.margin, paddingRight: 14, paddingBottom: 8 },
    withBack: { paddingLeft: 14 },
    body: { flexGrow: 1, paddingHorizontal: sizes.margin, paddingBottom: sizes.margin },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.margin },
    rowContent: { paddingHorizontal: sizes.margin },
    listHeader: { paddingBottom: sizes.gap },
    gap: { width: sizes.gap, height: sizes.gap },
    footer: { paddingHorizontal: sizes.margin, paddingVertical: sizes.gap }
});
