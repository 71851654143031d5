import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, stackOptions } from './Stack';

export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Welcome" component={View} />
    </Stack.Navigator>
  );
}
