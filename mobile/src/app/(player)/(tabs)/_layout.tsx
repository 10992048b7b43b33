import { Tabs } from 'expo-router/js-tabs';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { TabBar } from '@/components/ui/TabBar';

// Phones take a left tab out of view by default. Elsewhere a keyboard could still walk into it.
if (!screensEnabled()) enableScreens();

export const unstable_settings = { anchor: 'index' };

export default function PlayerTabs() {
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onChoose={navigation.navigate} />
      )}
      screenOptions={{ headerShown: false }}
    />
  );
}
