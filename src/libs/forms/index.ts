export { useApiForm, type ApiForm } from './useApiForm';
export {
  CODE_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
  useFieldSchemas,
} from './useFieldSchemas';
