import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: Pick<
	typeof AsyncStorage,
	| 'getItem'
	| 'setItem'
	| 'removeItem'
	| 'multiGet'
	| 'multiSet'
	| 'multiRemove'
	| 'getAllKeys'
> = AsyncStorage;
