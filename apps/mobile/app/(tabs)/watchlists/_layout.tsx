export {
	default,
	stackSettings as unstable_settings,
} from '#/features/shell/TabStack';
