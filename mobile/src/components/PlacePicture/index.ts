export * from './PlacePicture';
