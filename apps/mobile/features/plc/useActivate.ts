import { activateProfile, type Profile } from '@plc/records';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { useRuntime } from '#/states/RuntimeProvider';

/** Makes a profile the active one, which also ends its Disconnect. A failed save is shown, and changes nothing. */
export function useActivate(onActivated?: () => void) {
	const { link, saveOrNotify } = useRuntime();
	return useSingleFlight(async (profile: Profile) => {
		const isSaved =
			profile.isActive ||
			(await saveOrNotify((records) => activateProfile(records, profile.id)));
		if (!isSaved) return;
		link.connect(profile);
		onActivated?.();
	});
}
