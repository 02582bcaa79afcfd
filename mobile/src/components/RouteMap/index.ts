export { RouteMap } from './RouteMap';
export { RoutePreview } from './RoutePreview';
