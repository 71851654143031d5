/** The preview's `localStorage` keys. End-to-end tests preset some of them. */
export const SECURE_STORE_PREFIX = 'secureStore:';
export const STORAGE_PREFIX = 'storage:';
export const DIRECTION_KEY = 'layoutDirection';
