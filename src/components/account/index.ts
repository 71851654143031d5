export { NewPasswordField } from './NewPasswordField';
export { ProfileFields } from './ProfileFields';
export { useProfileForm } from './useProfileForm';
