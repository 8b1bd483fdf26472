const { basename, dirname, sep } = require('node:path');

/** Jest's filter: leaves out the files that a chosen `all.test.ts` runs. A file that is chosen alone runs alone. */
module.exports = (paths) => {
	const isAll = (path) => basename(path) === 'all.test.ts';
	const folders = paths.filter(isAll).map((path) => dirname(path) + sep);
	const isLoaded = (path) =>
		!isAll(path) && folders.some((folder) => path.startsWith(folder));
	return {
		filtered: paths.filter((path) => !isLoaded(path)).map((test) => ({ test })),
	};
};
