import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/Account/Account';
import { AgencyProfileScreen } from '../screens/AgencyProfile/AgencyProfile';
import { JoinPoolScreen } from '../screens/JoinPool/JoinPool';
import { NewRequestScreen } from '../screens/NewRequest/NewRequest';
import { PoolsScreen } from '../screens/Pools/Pools';
import { RequestsScreen } from '../screens/Requests/Requests';
import { CompareScreen } from '../screens/Compare/Compare';
import { OfferDetailScreen } from '../screens/OfferDetail/OfferDetail';
import { RequestDetailScreen } from '../screens/RequestDetail/RequestDetail';
import { BookingScreen } from '../screens/Booking/Booking';
import { BookingsScreen } from '../screens/Bookings/Bookings';
import { CorrectPassportScreen } from '../screens/CorrectPassport/CorrectPassport';
import { SelectOfferScreen } from '../screens/SelectOffer/SelectOffer';
import { accountScreens } from './accountScreens';
import { renderNotificationLayout } from './notifications/NotificationLayout';
import { useOpenAppLink } from './notifications/useAppLinks';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function TravellerNavigator(): ReactElement {
  useOpenAppLink();

  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      layout={renderNotificationLayout}
    >
      <Stack.Screen name="Tabs" component={TravellerTabs} />
      <Stack.Screen
        name="NewRequest"
        component={NewRequestScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="JoinPool" component={JoinPoolScreen} />
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="SelectOffer" component={SelectOfferScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="CorrectPassport" component={CorrectPassportScreen} />
      <Stack.Screen name="AgencyProfile" component={AgencyProfileScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}

function TravellerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Pools" component={PoolsScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}
