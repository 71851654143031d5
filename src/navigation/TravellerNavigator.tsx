import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function TravellerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TravellerTabs} />
    </Stack.Navigator>
  );
}

function TravellerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Requests" component={View} />
    </TabNavigator>
  );
}
