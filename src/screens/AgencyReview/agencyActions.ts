import type { IconName } from '../../components/ui';
import type {
  AgencyAction,
  AgencyDecision,
  AgencyStatus,
} from '../../types/api.generated';

interface ActionDefinition {
  /** The agency's status after the action. */
  status: AgencyStatus;
  icon: IconName;
  /** A destructive action takes a reason, which the agency reads. */
  isDestructive: boolean;
}

export const AGENCY_ACTIONS: Record<AgencyAction, ActionDefinition> = {
  approve: { status: 'verified', icon: 'check', isDestructive: false },
  reject: { status: 'rejected', icon: 'close', isDestructive: true },
  suspend: { status: 'suspended', icon: 'pause', isDestructive: true },
  reinstate: { status: 'verified', icon: 'restore', isDestructive: false },
};

export function getDecisionAction({
  previousStatus,
  status,
}: AgencyDecision): AgencyAction {
  if (status === 'verified') {
    return previousStatus === 'suspended' ? 'reinstate' : 'approve';
  }
  return status === 'suspended' ? 'suspend' : 'reject';
}
