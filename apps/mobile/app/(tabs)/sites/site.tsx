export { default } from '#/features/sites/SiteScreen';
