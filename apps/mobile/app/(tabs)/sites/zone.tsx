export { default } from '#/features/sites/ZoneScreen';
