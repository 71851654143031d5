import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/Account/Account';
import { AgenciesScreen } from '../screens/Agencies/Agencies';
import { AgencyReviewScreen } from '../screens/AgencyReview/AgencyReview';
import { DeletionsScreen } from '../screens/Deletions/Deletions';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function ReviewerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={ReviewerTabs} />
      <Stack.Screen name="AgencyReview" component={AgencyReviewScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}

function ReviewerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Agencies" component={AgenciesScreen} />
      <Tab.Screen name="Deletions" component={DeletionsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}
