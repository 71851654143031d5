import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function AgentNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={AgentTabs} />
    </Stack.Navigator>
  );
}

function AgentTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Market" component={View} />
    </TabNavigator>
  );
}
