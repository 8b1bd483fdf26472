export { default } from '#/features/batches/BatchesScreen';
