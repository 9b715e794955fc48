import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from 'Interface/Components';
import { Shell } from 'Interface/Global';
import { Academy, Gym, Practices, Profile, Quotes } from 'Interface/Pages';
import { colors } from 'res/themes';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 62;

const iconOf =
    (name) =>
    ({ focused }) => <Icon name={name} tone={focused ? 'accent' : 'muted'} />;

const TABS = [
    { name: 'Gym', component: Gym, icon: iconOf('shield-sun') },
    { name: 'Academy', component: Academy, icon: iconOf('bank-outline') },
    { name: 'Practices', component: Practices, icon: iconOf('weather-windy') },
    { name: 'Quotes', component: Quotes, icon: iconOf('format-quote-open-outline') },
    { name: 'Profile', component: Profile, icon: iconOf('account-outline') }
];

const inShell = ({ children }) => <Shell aboveTabs>{children}</Shell>;

export function Tabs() {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const options = {
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 18 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 3 }
    };
    return (
        <Tab.Navigator screenOptions={options} screenLayout={inShell}>
            {TABS.map(({ name, component, icon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title: t(`tabs.${name}`), tabBarIcon: icon }}
                />
            ))}
        </Tab.Navigator>
    );
}
