export { AgencyStatusBadge } from './AgencyStatusBadge';
export { AgencyStatusView } from './AgencyStatusView';
export { DetailRow } from './DetailRow';
export { LicenceDetails } from './LicenceDetails';
