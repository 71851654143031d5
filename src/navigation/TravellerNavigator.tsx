import type { ReactElement } from 'react';
import { JoinPoolScreen } from '../screens/JoinPool/JoinPool';
import { NewRequestScreen } from '../screens/NewRequest/NewRequest';
import { PoolsScreen } from '../screens/Pools/Pools';
import { RequestsScreen } from '../screens/Requests/Requests';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function TravellerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TravellerTabs} />
      <Stack.Screen
        name="NewRequest"
        component={NewRequestScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="JoinPool" component={JoinPoolScreen} />
    </Stack.Navigator>
  );
}

function TravellerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Pools" component={PoolsScreen} />
    </TabNavigator>
  );
}
