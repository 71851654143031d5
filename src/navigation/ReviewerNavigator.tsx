import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function ReviewerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={ReviewerTabs} />
    </Stack.Navigator>
  );
}

function ReviewerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Agencies" component={View} />
    </TabNavigator>
  );
}
