export const PRINT_ENDPOINT = "/__preview/print";
export const PDFJS_ENDPOINT = "/__preview/pdfjs";
