import type * as Phone from './screen-reader';

/** A page cannot tell, and react-native-web always answers true. */
export const useScreenReader: typeof Phone.useScreenReader = () => false;

/** Unlike a live region, this leaves no second copy of the text in the page. */
export const announce: typeof Phone.announce = (text) => {
	const page: Document & { ariaNotify?(text: string): void } = document;
	page.ariaNotify?.(text);
};
