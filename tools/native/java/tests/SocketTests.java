import static android.net.NetworkCapabilities.TRANSPORT_CELLULAR;
import static android.net.NetworkCapabilities.TRANSPORT_ETHERNET;
import static android.net.NetworkCapabilities.TRANSPORT_VPN;
import static android.net.NetworkCapabilities.TRANSPORT_WIFI;
import static java.util.concurrent.TimeUnit.MILLISECONDS;

import com.sun.management.UnixOperatingSystemMXBean;
import java.io.IOException;
import java.lang.management.ManagementFactory;
import java.net.InetAddress;
import java.net.ServerSocket;
import java.net.Socket;
import java.net.SocketException;
import java.util.ArrayList;
import java.util.List;
import java.util.concurrent.CountDownLatch;

/** Drives the library over loopback. tools/native/java-tests.ts lists the tests to run. */
class SocketTests implements AutoCloseable {
	// Each run waits long for what it expects and briefly for what it does not, so a busy machine fails neither.
	private static final boolean IS_UNPATCHED = Boolean.getBoolean("unpatched");
	private static final int FIX_WAIT_MS = IS_UNPATCHED ? 200 : Phone.WAIT_MS;
	private static final int CRASH_WAIT_MS = IS_UNPATCHED ? Phone.WAIT_MS : 200;
	/** As many as discovery dials at once. */
	private static final int AT_ONCE = 16;
	/** Prefixes that hold the PLC, which is at 127.0.0.1, and one that does not. */
	private static final String PLANT = "127.0.0.20/24", WIDE = "127.1.0.20/8", OFFICE = "127.0.1.20/24";

	private final ServerSocket plc = new ServerSocket(0, 100, InetAddress.getByName(Phone.LOOPBACK));

	SocketTests() throws IOException {
		plc.setSoTimeout(Phone.WAIT_MS);
	}

	@Override
	public void close() throws IOException {
		plc.close();
	}

	private static void check(boolean holds, String otherwise) {
		if (!holds) throw new AssertionError(otherwise);
	}

	private Phone.Client dial(Phone phone, boolean askForWifi) {
		return phone.dial(Phone.LOOPBACK, plc.getLocalPort(), askForWifi);
	}

	private static FakeNetwork wifi(String prefix) throws IOException {
		return new FakeNetwork(prefix, TRANSPORT_WIFI);
	}

	void echoesEveryByte() throws Exception {
		StringBuilder bytes = new StringBuilder();
		for (char value = 0; value < 256; value++) bytes.append(value);
		Phone.Client client = dial(new Phone(), false).connected();
		try (Socket peer = plc.accept()) {
			client.write(bytes.toString());
			peer.getOutputStream().write(peer.getInputStream().readNBytes(256));
			check(client.read(256).contentEquals(bytes), "the bytes changed");
			client.close();
			check(!client.hasError(), "its own close raised an error");
		}
	}

	void reportsARefusal() throws Exception {
		plc.close();
		Phone.Client client = dial(new Phone(), false);
		check(client.error(Phone.WAIT_MS).contains("Connection refused"), "another error");
		client.destroy();
	}

	void reportsThePeersClose() throws Exception {
		Phone.Client client = dial(new Phone(), false).connected();
		plc.accept().close();
		client.await("end", Phone.WAIT_MS);
		client.close();
	}

	void reportsAReset() throws Exception {
		Phone.Client client = dial(new Phone(), false).connected();
		try (Socket peer = plc.accept()) {
			peer.setSoLinger(true, 0);
		}
		check(client.error(FIX_WAIT_MS).contains("Connection reset"), "another error");
		client.close();
	}

	void closesWithAReset() throws Exception {
		dial(new Phone(), false).connected().close();
		try (Socket peer = plc.accept()) {
			peer.getInputStream().read();
			throw new AssertionError("closed gracefully");
		} catch (SocketException error) {
			check(error.getMessage().contains("reset"), error.getMessage());
		}
	}

	void survivesWifiLostBeforeAConnect() throws Exception {
		FakeNetwork lost = wifi(PLANT);
		lost.isLost = true;
		Phone.Client client = dial(new Phone(lost), true);
		check(client.error(Phone.WAIT_MS).equals("Interface wifi unreachable"), "another error");
		client.destroy();
		// A clean-up that succeeds raises no event to wait for.
		Throwable crash = Main.uncaught.poll(CRASH_WAIT_MS, MILLISECONDS);
		check(crash == null, "uncaught " + crash);
	}

	void survivesWifiLostDuringAConnect() throws Exception {
		Phone phone = new Phone(new FakeNetwork(PLANT, TRANSPORT_WIFI) {
			@Override
			public void bindSocket(Socket socket) throws IOException {
				throw new SocketException("Binding socket to network 100 failed: ENONET");
			}
		});
		Phone.Client client = dial(phone, true);
		check(client.error(Phone.WAIT_MS).contains("ENONET"), "another error");
		client.close();
	}

	/** Tries the networks in both orders, as Android promises none. */
	private void checkChoice(boolean askForWifi, FakeNetwork right, FakeNetwork wrong) throws Exception {
		for (Phone phone : List.of(new Phone(right, wrong), new Phone(wrong, right)))
			dial(phone, askForWifi).connected().close();
		check(right.boundSockets.get() == 2 && wrong.boundSockets.get() == 0, "bound to the wrong network");
	}

	void choosesWifiUnderAVpn() throws Exception {
		checkChoice(true, wifi(PLANT), new FakeNetwork("127.8.0.2/32", TRANSPORT_VPN, TRANSPORT_WIFI));
	}

	void choosesAmongTwoWifis() throws Exception {
		checkChoice(true, wifi(PLANT), wifi(OFFICE));
		checkChoice(true, wifi("127.0.1.20/23"), wifi("127.0.0.200/25"));
	}

	void choosesEthernetOverMobileData() throws Exception {
		checkChoice(false, new FakeNetwork(PLANT, TRANSPORT_ETHERNET), new FakeNetwork(OFFICE, TRANSPORT_CELLULAR));
	}

	void choosesEthernetThoughWifiIsAskedFor() throws Exception {
		checkChoice(true, new FakeNetwork(PLANT, TRANSPORT_ETHERNET), wifi(OFFICE));
	}

	void choosesAVpnThatHoldsThePlc() throws Exception {
		checkChoice(false, new FakeNetwork(PLANT, TRANSPORT_VPN, TRANSPORT_WIFI), wifi(OFFICE));
	}

	void choosesTheLongestPrefixThenACable() throws Exception {
		checkChoice(false, wifi(PLANT), new FakeNetwork(WIDE, TRANSPORT_ETHERNET));
		checkChoice(true, new FakeNetwork(PLANT, TRANSPORT_ETHERNET), wifi(PLANT));
		checkChoice(true, wifi(PLANT), new FakeNetwork(PLANT, TRANSPORT_VPN, TRANSPORT_ETHERNET));
	}

	void reachesARoutedPlcAsAsked() throws Exception {
		FakeNetwork office = wifi(OFFICE);
		Phone phone = new Phone(office, new FakeNetwork("127.9.0.2/30", TRANSPORT_CELLULAR));
		dial(phone, false).connected().close();
		check(office.boundSockets.get() == 0, "bound unasked");
		dial(phone, true).connected().close();
		check(office.boundSockets.get() == 1, "not bound to Wi-Fi");
		check(!phone.isProcessBound, "bound the whole process");
	}

	void looksANameUpOnTheChosenNetwork() throws Exception {
		new Phone(wifi(PLANT)).dial("plc.test", plc.getLocalPort(), true).connected().close();
	}

	void connectsSixteenAtOnce() throws Exception {
		CountDownLatch started = new CountDownLatch(AT_ONCE);
		CountDownLatch released = new CountDownLatch(1);
		Phone phone = new Phone(new FakeNetwork(PLANT, TRANSPORT_WIFI) {
			@Override
			public void bindSocket(Socket socket) throws IOException {
				started.countDown();
				try {
					released.await();
				} catch (InterruptedException error) {
					throw new IOException(error);
				}
			}
		});
		List<Phone.Client> clients = dialMany(phone, AT_ONCE);
		check(started.await(FIX_WAIT_MS, MILLISECONDS), "connects wait for each other");
		released.countDown();
		for (Phone.Client client : clients) client.connected().close();
	}

	private List<Phone.Client> dialMany(Phone phone, int count) {
		List<Phone.Client> clients = new ArrayList<>();
		while (clients.size() < count) clients.add(dial(phone, true));
		return clients;
	}

	/** In parallel, the unpatched library's race over the chosen network would sometimes fail first. */
	void leaksNothingOneAtATime() throws Exception {
		checkForLeaks(80, 1);
	}

	void leaksNothingIn2000Dials() throws Exception {
		checkForLeaks(2000, AT_ONCE);
	}

	private void checkForLeaks(int total, int atOnce) throws Exception {
		// Half of the dials are bound by their prefix, and half by asking for Wi-Fi.
		FakeNetwork plant = wifi(PLANT);
		Phone phone = new Phone(plant, wifi(OFFICE));
		// The pool keeps idle threads for a minute, but no more than were busy at once.
		int mostThreads = Thread.activeCount() + 3 * atOnce + AT_ONCE;
		// The first socket opens a few descriptors of the JVM's own.
		long mostDescriptors = openDescriptors() + AT_ONCE;
		for (int dials = 0; dials < total; dials += atOnce) {
			plant.isLost = !plant.isLost;
			List<Phone.Client> clients = dialMany(phone, atOnce);
			for (Phone.Client client : clients) client.connected();
			// A socket's first write starts a second thread. One in each round would show its leak.
			clients.get(0).write("?");
			clients.get(0).await("written", Phone.WAIT_MS);
			for (Phone.Client client : clients) client.destroy();
			for (Phone.Client client : clients) {
				client.await("close", Phone.WAIT_MS);
				plc.accept().close();
			}

			long deadline = System.currentTimeMillis() + FIX_WAIT_MS;
			while (Thread.activeCount() > mostThreads) {
				check(System.currentTimeMillis() < deadline, "threads grow");
				Thread.sleep(5);
			}
		}
		check(openDescriptors() <= mostDescriptors, "descriptors grow");
	}

	/** Windows has no such count. */
	private static long openDescriptors() {
		return ManagementFactory.getOperatingSystemMXBean() instanceof UnixOperatingSystemMXBean unix
			? unix.getOpenFileDescriptorCount()
			: 0;
	}
}
