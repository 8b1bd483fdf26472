import {
	notificationAsync,
	NotificationFeedbackType,
	selectionAsync,
} from 'expo-haptics';
import { bestEffort } from './best-effort';

export const haptics = {
	tick: () => bestEffort(selectionAsync()),
	success: () =>
		bestEffort(notificationAsync(NotificationFeedbackType.Success)),
	failure: () => bestEffort(notificationAsync(NotificationFeedbackType.Error)),
};
