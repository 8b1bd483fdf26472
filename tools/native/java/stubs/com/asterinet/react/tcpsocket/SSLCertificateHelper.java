package com.asterinet.react.tcpsocket;

import com.facebook.react.bridge.ReadableMap;
import javax.net.ssl.SSLServerSocketFactory;
import javax.net.ssl.SSLSocketFactory;

/** Replaces the library's TLS code, which the app does not use and the patch does not touch. */
class SSLCertificateHelper {
	static SSLSocketFactory createBlindSocketFactory() {
		throw new UnsupportedOperationException();
	}

	static SSLSocketFactory createCustomTrustedSocketFactory(Object... arguments) {
		throw new UnsupportedOperationException();
	}

	static SSLServerSocketFactory createServerSocketFactory(Object... arguments) {
		throw new UnsupportedOperationException();
	}

	static boolean hasIdentity(Object... arguments) {
		throw new UnsupportedOperationException();
	}

	static ReadableMap getCertificateInfo(Object... arguments) {
		throw new UnsupportedOperationException();
	}
}
