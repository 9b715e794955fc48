import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectHasProfile } from 'Data/User/Profile';
import { RankUp, Shell } from 'Interface/Global';
import * as Pages from 'Interface/Pages';
import { JournalGate } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { navigationTheme } from 'Managers/Theme';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator();

const PLAIN_PAGES = [
    'Scenario',
    'SecondLook',
    'Situations',
    'More',
    'Rooms',
    'Downloads',
    'Lesson',
    'Breathing',
    'Nsdr',
    'Shuffle',
    'Mentor',
    'Herald',
    'LifeCalendar',
    'Details',
    'History',
    'Credits'
];
const JOURNAL_PAGES = ['Journal', 'Entry'];

const inShell = ({ children }) => <Shell>{children}</Shell>;
const withoutMiniPlayer = ({ children }) => <Shell withPlayer={false}>{children}</Shell>;
const behindLock = ({ children }) => inShell({ children: <JournalGate>{children}</JournalGate> });

const screens = (names, layout) =>
    names.map((name) => <Root.Screen key={name} name={name} component={Pages[name]} layout={layout} />);

export function Navigation() {
    const { device, playback } = useServices();
    const hasProfile = useSelector(selectHasProfile);
    const navigator = useNavigationContainerRef();
    const [ready, setReady] = useState(false);

    useEffect(
        () => (ready ? device.links.onPlayerLink(() => playback.item && navigator.navigate('Player')) : undefined),
        [ready, device, playback, navigator]
    );

    return (
        <NavigationContainer
            ref={navigator}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
            onReady={() => setReady(true)}
        >
            <Root.Navigator screenOptions={{ headerShown: false }}>
                {hasProfile ? (
                    <>
                        <Root.Screen name='Tabs' component={Tabs} />
                        {screens(PLAIN_PAGES, inShell)}
                        {screens(JOURNAL_PAGES, behindLock)}
                        <Root.Screen
                            name='Player'
                            component={Pages.Player}
                            layout={withoutMiniPlayer}
                            options={{ animation: 'slide_from_bottom' }}
                        />
                    </>
                ) : (
                    screens(['Onboarding'], inShell)
                )}
            </Root.Navigator>
            <RankUp />
        </NavigationContainer>
    );
}
