export { default } from '#/features/sites/SitesScreen';
