import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountScreen } from '../screens/Account/Account';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function ReviewerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={ReviewerTabs} />
      {accountScreens}
    </Stack.Navigator>
  );
}

function ReviewerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Agencies" component={View} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}
