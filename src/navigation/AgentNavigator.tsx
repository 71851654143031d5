import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/Account/Account';
import { AgencyOfferScreen } from '../screens/AgencyOffer/AgencyOffer';
import { AgencyProfileScreen } from '../screens/AgencyProfile/AgencyProfile';
import { AgencyRegistrationScreen } from '../screens/AgencyRegistration/AgencyRegistration';
import { MarketScreen } from '../screens/Market/Market';
import { MyOffersScreen } from '../screens/MyOffers/MyOffers';
import { OfferEditorScreen } from '../screens/OfferEditor/OfferEditor';
import { BookingScreen } from '../screens/Booking/Booking';
import { BookingsScreen } from '../screens/Bookings/Bookings';
import { accountScreens } from './accountScreens';
import { renderNotificationLayout } from './notifications/NotificationLayout';
import { useOpenAppLink } from './notifications/useAppLinks';
import { Stack, stackOptions } from './Stack';
import { Tab, TabNavigator } from './TabNavigator';

export function AgentNavigator(): ReactElement {
  useOpenAppLink();

  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      layout={renderNotificationLayout}
    >
      <Stack.Screen name="Tabs" component={AgentTabs} />
      <Stack.Screen
        name="OfferEditor"
        component={OfferEditorScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="AgencyOffer" component={AgencyOfferScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="AgencyProfile" component={AgencyProfileScreen} />
      <Stack.Screen
        name="AgencyResubmission"
        component={AgencyRegistrationScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      {accountScreens}
    </Stack.Navigator>
  );
}

function AgentTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen name="MyOffers" component={MyOffersScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}
