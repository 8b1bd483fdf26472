import { View } from 'react-native';
import { themedStyles } from '#/styles/theme';

export function ProgressBar({
	name,
	done,
	total,
}: {
	name: string;
	done: number;
	total: number;
}) {
	const styles = useStyles();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={name}
			aria-valuemin={0}
			aria-valuemax={total}
			aria-valuenow={done}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	track: {
		height: 6,
		borderRadius: 3,
		overflow: 'hidden',
		backgroundColor: palette.divider,
	},
	fill: { height: '100%', backgroundColor: palette.accent },
}));
