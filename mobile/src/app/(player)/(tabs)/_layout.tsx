import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/ui/TabBar';

export const unstable_settings = { anchor: 'index' };

export default function TabsLayout() {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
