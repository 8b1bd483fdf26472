export * from './failure';
export * from './ports';
