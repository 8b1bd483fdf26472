import { loadTogether } from '#/testing/load-together';

loadTogether(__dirname);
