import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/ui/TabBar';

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
