import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { useSessionGeneration } from '../hooks/useSessionGeneration';
import { BikesTab, CompactRideBanner } from './features/bikes';
import { DeparturesTab } from './features/departures';
import { ParkingTab } from './features/parking';
import { PlanTab } from './features/plan';
import { TicketsTab } from './features/tickets';
import type { TabParams } from './params';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  const { routeNames, index } = props.state;
  return (
    <>
      {routeNames[index] !== 'Bikes' && <CompactRideBanner />}
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  const sessionGeneration = useSessionGeneration();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      // The key discards what the previous user typed or selected in a tab.
      screenLayout={({ children }) => (
        <Fragment key={sessionGeneration}>{children}</Fragment>
      )}
    >
      <Tab.Screen name="Plan" component={PlanTab} />
      <Tab.Screen name="Departures" component={DeparturesTab} />
      <Tab.Screen name="Tickets" component={TicketsTab} />
      <Tab.Screen name="Bikes" component={BikesTab} />
      <Tab.Screen name="Parking" component={ParkingTab} />
    </Tab.Navigator>
  );
}
