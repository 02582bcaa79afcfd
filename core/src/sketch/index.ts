export * from './layoutSketch';
export * from './sketchRoute';
