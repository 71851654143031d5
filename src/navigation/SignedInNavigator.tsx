import type { ReactElement } from 'react';
import { useCurrentUser } from '../store/hooks';
import { useRealtimeConnection } from '../store/hooks/useRealtimeConnection';
import { useUserSync } from '../store/hooks/useUserSync';
import { AgentNavigator } from './AgentNavigator';
import { ReviewerNavigator } from './ReviewerNavigator';
import { SetupNavigator } from './SetupNavigator';
import { TravellerNavigator } from './TravellerNavigator';

const NAVIGATORS_BY_ROLE = {
  traveller: TravellerNavigator,
  agent: AgentNavigator,
  reviewer: ReviewerNavigator,
};

export function SignedInNavigator(): ReactElement {
  const { role, setupStep } = useCurrentUser();
  useRealtimeConnection();
  useUserSync();

  const Navigator =
    setupStep === 'complete' ? NAVIGATORS_BY_ROLE[role] : SetupNavigator;
  return <Navigator />;
}
