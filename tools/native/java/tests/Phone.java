import static java.nio.charset.StandardCharsets.ISO_8859_1;

import android.net.ConnectivityManager;
import android.net.LinkProperties;
import android.net.Network;
import android.net.NetworkCapabilities;
import android.net.NetworkRequest;
import com.asterinet.react.tcpsocket.TcpSocketModule;
import com.facebook.react.bridge.ReactApplicationContext;
import com.facebook.react.bridge.ReadableMap;
import com.facebook.react.bridge.WritableMap;
import com.facebook.react.modules.core.DeviceEventManagerModule.RCTDeviceEventEmitter;
import java.util.Base64;
import java.util.Map;
import java.util.concurrent.BlockingQueue;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.LinkedBlockingQueue;
import java.util.concurrent.TimeUnit;
import java.util.concurrent.atomic.AtomicInteger;

/** Hosts the library as Android and React Native do, and calls it as services/socket.ts does. */
class Phone extends ReactApplicationContext implements ConnectivityManager, RCTDeviceEventEmitter {
	static final String LOOPBACK = "127.0.0.1";
	/** Generous, because a busy machine must not fail a correct test. */
	static final int WAIT_MS = 30_000;

	volatile boolean isProcessBound;

	private final FakeNetwork[] networks;
	private final TcpSocketModule library = new TcpSocketModule(this);
	private final Map<String, BlockingQueue<ReadableMap>> events = new ConcurrentHashMap<>();
	private final AtomicInteger nextId = new AtomicInteger();

	Phone(FakeNetwork... networks) {
		this.networks = networks;
		library.initialize();
	}

	/** One socket, as JavaScript sees it. */
	class Client {
		private final int id = nextId.getAndIncrement();

		ReadableMap await(String event, int ms) throws InterruptedException {
			ReadableMap body = queue(event, id).poll(ms, TimeUnit.MILLISECONDS);
			if (body != null) return body;
			ReadableMap error = queue("error", id).poll();
			throw new AssertionError(
				"no " + event + " event" + (error == null ? "" : ": " + error.getString("error")));
		}

		Client connected() throws InterruptedException {
			await("connect", WAIT_MS);
			library.setNoDelay(id, true);
			return this;
		}

		String error(int ms) throws InterruptedException {
			return await("error", ms).getString("error");
		}

		boolean hasError() {
			return !queue("error", id).isEmpty();
		}

		void write(String text) {
			library.write(id, Base64.getEncoder().encodeToString(text.getBytes(ISO_8859_1)), 0);
		}

		String read(int length) throws InterruptedException {
			String text = "";
			while (text.length() < length) {
				String chunk = await("data", WAIT_MS).getString("data");
				text += new String(Base64.getDecoder().decode(chunk), ISO_8859_1);
			}
			return text;
		}

		void destroy() {
			library.destroy(id);
		}

		void close() throws InterruptedException {
			destroy();
			await("close", WAIT_MS);
		}
	}

	Client dial(String host, int port, boolean askForWifi) {
		WritableMap options = new WritableMap();
		options.putString("host", host);
		options.putInt("connectTimeout", WAIT_MS);
		if (askForWifi) options.putString("interface", "wifi");
		Client client = new Client();
		library.connect(client.id, host, port, options);
		return client;
	}

	private BlockingQueue<ReadableMap> queue(String event, int id) {
		return events.computeIfAbsent(event + id, key -> new LinkedBlockingQueue<>());
	}

	@Override
	public void emit(String event, Object data) {
		ReadableMap body = (ReadableMap) data;
		queue(event, body.getInt("id")).add(body);
	}

	@Override
	public <T> T getJSModule(Class<T> type) {
		return type.cast(this);
	}

	@Override
	public Object getSystemService(String name) {
		return this;
	}

	@Override
	public Network[] getAllNetworks() {
		return networks;
	}

	@Override
	public NetworkCapabilities getNetworkCapabilities(Network network) {
		return details(network);
	}

	@Override
	public LinkProperties getLinkProperties(Network network) {
		return details(network);
	}

	private static FakeNetwork details(Network network) {
		return network instanceof FakeNetwork fake && !fake.isLost ? fake : null;
	}

	@Override
	public boolean bindProcessToNetwork(Network network) {
		isProcessBound = true;
		return true;
	}

	@Override
	public void requestNetwork(NetworkRequest request, NetworkCallback callback) {
		throw new UnsupportedOperationException("Only a dial to localhost over Wi-Fi comes here.");
	}
}
