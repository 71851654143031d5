export { useErrorMessages } from './useErrorMessages';
export { useServerErrors } from './useServerErrors';
