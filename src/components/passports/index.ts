export { AGE_GROUP_ICONS } from './ageGroupIcons';
export { ExpiryWarning } from './ExpiryWarning';
export { PassportFields } from './PassportFields';
export { PassportFormSkeleton } from './PassportFormSkeleton';
export { formatFullName, maskPassportNumber } from './passportText';
export { usePassportForm } from './usePassportForm';
