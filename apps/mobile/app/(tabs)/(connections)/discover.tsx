export { default } from '#/features/discover/DiscoverScreen';
