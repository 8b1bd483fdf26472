export { default } from '#/features/discover/ScanScreen';
