package com.facebook.react.bridge;

public class WritableMap extends ReadableMap {
	public void putBoolean(String key, boolean value) {
		values.put(key, value);
	}

	public void putInt(String key, int value) {
		values.put(key, value);
	}

	public void putString(String key, String value) {
		values.put(key, value);
	}

	public void putMap(String key, ReadableMap value) {
		values.put(key, value);
	}
}
