export { FormSubmitButton } from './FormSubmitButton';
export { PagedList } from './PagedList';
export { QueryView } from './QueryView';
export { RefetchErrorNotice } from './RefetchErrorNotice';
export { SubmitButton } from './SubmitButton';
export { TimeLeft } from './TimeLeft';
export { usePullToRefresh } from './usePullToRefresh';
