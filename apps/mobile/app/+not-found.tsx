export { default } from '#/features/shell/GoneScreen';
