import type { Target } from '@plc/link';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { failureMessage } from '#/i18n/failure-text';
import { useIsInView } from '#/states/in-view';
import { stationOf, useConsoleState, useStation } from '#/states/selectors';
import { CappedScroll } from '#/ui/CappedScroll';
import { BarText, ThemedText } from '#/ui/ThemedText';

/** Why a PLC is offline, and what to do about it. */
export function OfflineCause({
	target,
	namesPlc,
}: {
	target: Target;
	namesPlc?: boolean;
}) {
	const failure = useStation(target, 'failure');
	const hasAnswered = useStation(target, 'hasAnswered');
	const cause = failure && failureMessage(failure, { hasAnswered });
	useAnnouncement(useIsInView() && cause && `${target.name}. ${cause.title}`);
	return (
		cause && (
			<ThemedText role="alert" kind="caption" tone="danger">
				{`${namesPlc ? `${target.name}: ` : ''}${cause.title}. ${cause.text}`}
			</ThemedText>
		)
	);
}

/** Goes under a list of values, where it moves no row as it comes and goes. */
export function OfflineCauses({ targets }: { targets: readonly Target[] }) {
	const hasCause = useConsoleState((state) =>
		targets.some((target) => stationOf(state, target).failure),
	);
	return (
		hasCause && (
			<CappedScroll share={0.2}>
				<BarText>
					{targets.map((target, index) => (
						<OfflineCause
							key={index}
							target={target}
							namesPlc={targets.length > 1}
						/>
					))}
				</BarText>
			</CappedScroll>
		)
	);
}
