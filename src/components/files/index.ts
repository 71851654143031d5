export { FileSourceSheet } from './FileSourceSheet';
export { getFileIcon } from './getFileIcon';
export { UploadErrorNotice } from './UploadErrorNotice';
