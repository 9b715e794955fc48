import { useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Navigation } from 'Interface/Navigation';
import { StartFailure } from 'Interface/Pages';
import { ServicesContext } from 'Managers/Services';
import { paperTheme } from 'Managers/Theme';
import { colors } from 'res/themes';

/** The screens of a Runtime. */
export function App({ runtime }) {
    const { services, ...failure } = useSyncExternalStore(runtime.subscribe, runtime.getState);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle='light-content' />
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <I18nextProvider i18n={runtime.i18n}>
                    <PaperProvider theme={paperTheme}>
                        {failure.error && <StartFailure {...failure} />}
                        {services && (
                            <ServicesContext value={services}>
                                <Provider store={services.store}>
                                    <Portal.Host>
                                        <Navigation />
                                    </Portal.Host>
                                </Provider>
                            </ServicesContext>
                        )}
                    </PaperProvider>
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.ground }
});
