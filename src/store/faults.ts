/** The data was written by a later version of the app, and has been left untouched. */
export class NewerFormatError extends Error {}

/** The write would leave more data than a backup may hold. */
export class StoreFullError extends Error {}
