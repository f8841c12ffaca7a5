import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faRing} from '@fortawesome/free-solid-svg-icons/faRing';
import {faWonSign} from '@fortawesome/free-solid-svg-icons/faWonSign';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Common/Icon';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useProfile} from '../lib/Hooks/useRecords';
import {useTheme} from '../lib/Hooks/useTheme';
import type {Translator} from '../locales';
import {CalendarScreen} from '../screens/CalendarScreen';
import {CampaignsScreen} from '../screens/CampaignsScreen';
import {EarningsScreen} from '../screens/EarningsScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {WeddingScreen} from '../screens/WeddingScreen';
import {FONTS} from '../styles/theme';
import type {ScreenProps, TabParamList} from '../types/navigation';
import {usePendingLink} from './usePendingLink';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS = {
  Home: faHouse,
  Calendar: faCalendarDays,
  Campaigns: faListUl,
  Earnings: faWonSign,
  Wedding: faRing,
};

function getTabOptions(
  name: keyof TabParamList,
  t: Translator,
): BottomTabNavigationOptions {
  return {
    title: t(`common.tab.${name}`),
    tabBarAccessibilityLabel: t(`common.tab.${name}`),
    tabBarIcon: ({color}) => (
      <Icon icon={TAB_ICONS[name]} color={color} size={20} />
    ),
  };
}

export function TabNavigator({navigation}: ScreenProps<'Tabs'>): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const {weddingEnabled} = useProfile();
  const insets = useSafeAreaInsets();
  usePendingLink(navigation);

  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        ...getTabOptions(route.name, t),
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.placeholder,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semiBold,
          fontSize: 11,
          letterSpacing: -0.4,
        },
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Campaigns" component={CampaignsScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      {weddingEnabled && (
        <Tab.Screen name="Wedding" component={WeddingScreen} />
      )}
    </Tab.Navigator>
  );
}
