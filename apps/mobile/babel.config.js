module.exports = {
	presets: [
		// Otherwise the React Compiler silently skips what it cannot compile, which is then redrawn with every parent.
		[
			'babel-preset-expo',
			{ 'react-compiler': { panicThreshold: 'all_errors' } },
		],
	],
};
