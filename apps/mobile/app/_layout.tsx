export {
	default,
	CrashScreen as ErrorBoundary,
} from '#/features/shell/RootLayout';
