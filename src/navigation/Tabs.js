import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingBar } from '../screens/Record/RecordingBar';
import { SmallPlayer } from '../screens/Voice/SmallPlayer';
import { SpeechSound } from '../screens/Voice/SpeechSound';
import { useTheme } from '../theme';
import { stacks } from './stacks';

const Tab = createBottomTabNavigator();

const iconOf = Icon =>
  function TabIcon({ color, focused }) {
    return <Icon size={22} color={color} strokeWidth={focused ? 2.2 : 1.7} />;
  };

const ICONS = {
  Home: iconOf(House),
  Library: iconOf(LibraryBig),
  Studio: iconOf(Clapperboard),
  Voice: iconOf(AudioLines),
  Account: iconOf(CircleUser),
};

function tabBar(props) {
  const { routes, index } = props.state;
  return (
    <>
      {getFocusedRouteNameFromRoute(routes[index]) !== 'Record' && (
        <RecordingBar />
      )}
      <SpeechSound />
      <SmallPlayer />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs() {
  const { t } = useTranslation();
  const { color, size, type } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: color.text,
        tabBarInactiveTintColor: color.muted,
        tabBarLabelStyle: { ...type.tag, fontFamily: 'System' },
        tabBarStyle: { height: size.header + bottom },
      }}
    >
      {Object.entries(stacks).map(([name, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ICONS[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
