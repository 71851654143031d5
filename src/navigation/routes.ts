import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GoogleCredential, SignUpRole } from '../types/api.generated';
import type { TripRequest } from '../types/api.generated';

/** The tabs of every role. Each role's navigator registers its own. */
export type TabRoutes = {
  Requests: undefined;
  Pools: undefined;
  Market: undefined;
  MyOffers: undefined;
  Bookings: undefined;
  Agencies: undefined;
  Deletions: undefined;
  Account: undefined;
};

export type StackRoutes = {
  // Signed out
  Slides: undefined;
  Welcome: undefined;
  /** With `credential`, the choice completes a Google sign-in. */
  RoleChoice: { credential: GoogleCredential } | undefined;
  SignUp: { role: SignUpRole };
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  LinkGoogle: { credential: GoogleCredential };

  // Signed in, until the user's `setupStep` is `complete`
  VerifyEmail: undefined;
  ProfileSetup: undefined;
  AgencyRegistration: undefined;

  // Every role
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  StoredData: undefined;
  Licences: undefined;
  DeleteAccount: undefined;

  // Travellers and agents
  Notifications: undefined;
  NotificationSettings: undefined;
  AgencyProfile: { agencyId: string };
  Booking: {
    bookingId: string;
    section?: 'overview' | 'chat' | 'travellers' | 'tickets';
  };

  // Travellers
  NewRequest:
    | {
        sourceRequestId?: string;
        prefill?: Partial<
          Pick<TripRequest, 'origin' | 'destination' | 'privacy'>
        >;
      }
    | undefined;
  RequestDetail: { requestId: string };
  OfferDetail: { requestId: string; offerId: string };
  Compare: { requestId: string; offerIds: string[] };
  SelectOffer: { requestId: string; offerId: string };
  CorrectPassport: { bookingId: string; travellerIndex: number };
  JoinPool: { poolId: string };

  // Agents
  AgencyResubmission: undefined;
  OfferEditor: { marketItemId: string };
  AgencyOffer: { offerId: string };

  // Reviewers
  AgencyReview: { agencyId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
