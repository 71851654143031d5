export { FileSourceSheet } from './FileSourceSheet';
export { getFileIcon } from './getFileIcon';
