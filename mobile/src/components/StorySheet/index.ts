export * from './StorySheet';
