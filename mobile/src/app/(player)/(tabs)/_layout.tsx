import { Tabs } from 'expo-router/js-tabs';
import { tabsLayout } from '@/components/navigation/layouts';
import { TabBar } from '@/components/ui/TabBar';

export const unstable_settings = { anchor: 'index' };

export default function TabsLayout() {
  return (
    <Tabs
      layout={tabsLayout}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onChoose={navigation.navigate} />
      )}
      screenOptions={{ headerShown: false }}
    />
  );
}
