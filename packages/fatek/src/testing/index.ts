import { makeRef, type RegisterRef, type RegisterType } from '../address';
import manual from './manual-exchanges.json';

/** The FBs manual's example of each command. */
export const MANUAL_EXCHANGES = manual.exchanges;

/** From a label such as D5, Y3 or R100:32. */
export const refOf = (label: string): RegisterRef =>
	makeRef(
		label.charAt(0) as RegisterType,
		parseInt(label.slice(1), 10),
		label.endsWith(':32'),
	);

/** From labels with spaces between. */
export const refsOf = (labels: string) => labels.split(' ').map(refOf);
