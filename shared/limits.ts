/** Sizes are decimal, as phones and mail providers show them. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_CLAIM_NUMBER_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_CAPTION_LENGTH = 300;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 50_000;
export const MAX_AMOUNT_INTEGER_DIGITS = 12;

export const MAX_ATTACHMENT_COUNT = 300;
export const MAX_IMPORT_MEGABYTES = 25;
/** Binary megabytes, so that no file is refused that some file manager shows as 25 MB. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_LONG_SIDE = 2560;
export const STORED_JPEG_QUALITY = 0.8;
