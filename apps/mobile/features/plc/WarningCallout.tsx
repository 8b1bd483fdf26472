import { useAnnouncement } from '#/hooks/useAnnouncement';
import type { Message } from '#/i18n/failure-text';
import { Callout } from '#/ui/Callout';

/** A screen reader speaks only the title, because the text may follow a live value. */
export function WarningCallout(message: Message) {
	useAnnouncement(message.title);
	return <Callout tone="warning" {...message} />;
}
