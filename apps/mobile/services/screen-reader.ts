import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { bestEffort } from './best-effort';

export function useScreenReader(): boolean {
	const [isOn, setIsOn] = useState(false);
	useEffect(() => {
		bestEffort(AccessibilityInfo.isScreenReaderEnabled().then(setIsOn));
		const subscription = AccessibilityInfo.addEventListener(
			'screenReaderChanged',
			setIsOn,
		);
		return () => subscription.remove();
	}, []);
	return isOn;
}

export function announce(text: string): void {
	AccessibilityInfo.announceForAccessibility(text);
}
