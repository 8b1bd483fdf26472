import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@plc/records';

export const storage: KeyValueStore = AsyncStorage;
