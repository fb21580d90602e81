import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useNotificationNavigation } from '@/hooks/messaging/useNotificationNavigation';

export default function TabsLayout(): ReactElement {
  useNotificationNavigation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="roster" />
      <Tabs.Screen name="incidents" />
    </Tabs>
  );
}
