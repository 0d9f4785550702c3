/** Inside the documents directory. app.config.ts reads it too, so this file imports nothing. */
export const DATA_DIRECTORY_NAME = "claimfolio";
