export { buildWeb as default } from '../build/web';
