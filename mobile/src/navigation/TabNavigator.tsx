import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { AppealsScreen } from '../screens/AppealsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VoiceNotesScreen } from '../screens/VoiceNotesScreen';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Appeals: AppealsScreen,
    VoiceNotes: VoiceNotesScreen,
    Notifications: NotificationsScreen,
    Settings: SettingsScreen,
  },
});
