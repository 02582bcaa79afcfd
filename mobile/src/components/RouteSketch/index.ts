export * from './RouteSketch';
export * from './SketchDrawing';
