import { cautionFor, refLabel, type RegisterRef } from '@plc/fatek';
import { t } from '#/i18n';
import { Callout } from '#/ui/Callout';

/** Says what a system address is, and nothing for any other. */
export function CautionCallout({ register }: { register: RegisterRef }) {
	const caution = cautionFor(register);
	return (
		caution && (
			<Callout
				tone="warning"
				title={t('caution.title', { address: refLabel(register) })}
				text={t(`caution.${caution}`)}
			/>
		)
	);
}
