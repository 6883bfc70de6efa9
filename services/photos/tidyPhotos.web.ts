/** A browser's camera and picker leave no file behind. */
export const tidyPhotos = () => () => undefined;
