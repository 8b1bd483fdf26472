package com.facebook.react.bridge;

import java.util.HashMap;

public class ReadableMap {
	final HashMap<String, Object> values = new HashMap<>();

	public boolean hasKey(String key) {
		return values.containsKey(key);
	}

	public boolean getBoolean(String key) {
		return (Boolean) values.get(key);
	}

	public int getInt(String key) {
		return (Integer) values.get(key);
	}

	public String getString(String key) {
		return (String) values.get(key);
	}

	public ReadableMap getMap(String key) {
		return (ReadableMap) values.get(key);
	}

	public ReadableArray getArray(String key) {
		return (ReadableArray) values.get(key);
	}
}
