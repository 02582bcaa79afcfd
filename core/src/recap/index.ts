export { cardPicturesOf, type CardPicture } from './card/cardPictures';
export * from './card/cardTypes';
export { cropOf, shiftCrop } from './card/crop';
export * from './card/layoutCard';
export * from './photoSize';
export * from './photoTime';
export * from './recapDay';
export * from './recapEdits';
export type { Measure } from './visitTimes';
