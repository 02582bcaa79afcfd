export * from './Sheet';
export { SheetHost } from './SheetHost';
