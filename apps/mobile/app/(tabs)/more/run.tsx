export { default } from '#/features/batches/RunScreen';
