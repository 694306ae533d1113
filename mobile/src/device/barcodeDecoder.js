/** A phone's camera has its own decoder. */
export const prepareBarcodeDecoder = () => {};
