import { useEffect } from 'react';
import { announce } from '#/services/screen-reader';

/** Has a screen reader speak `text` as it appears: on a phone, `role="alert"` says nothing. */
export function useAnnouncement(text: string | false | null | undefined): void {
	useEffect(() => {
		if (text) announce(text);
	}, [text]);
}
