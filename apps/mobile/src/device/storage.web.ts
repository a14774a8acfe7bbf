// A browser may be shared, so the token and the cached bills last only as long as the tab.
export const secureStorage = window.sessionStorage;
export const cacheStorage = window.sessionStorage;
export const preferenceStorage = window.localStorage;
