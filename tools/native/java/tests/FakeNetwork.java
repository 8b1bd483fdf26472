import android.net.LinkAddress;
import android.net.LinkProperties;
import android.net.Network;
import android.net.NetworkCapabilities;
import java.io.IOException;
import java.net.Inet4Address;
import java.net.InetAddress;
import java.net.Socket;
import java.net.UnknownHostException;
import java.util.Arrays;
import java.util.List;
import java.util.concurrent.atomic.AtomicInteger;

/** One of the phone's networks. It counts the sockets bound to it, and they all stay on loopback. */
class FakeNetwork implements Network, NetworkCapabilities, LinkProperties {
	record Address(InetAddress getAddress, int getPrefixLength) implements LinkAddress {}

	final AtomicInteger boundSockets = new AtomicInteger();
	/** Android still lists a network that is lost just after the call, but has no details for it. */
	volatile boolean isLost;

	private final List<LinkAddress> addresses;
	private final int[] transports;

	FakeNetwork(String prefix, int... transports) throws UnknownHostException {
		String[] parts = prefix.split("/");
		this.transports = transports;
		addresses = List.of(
			new Address(InetAddress.getByName("fe80::1"), 64),
			new Address(InetAddress.getByName(parts[0]), Integer.parseInt(parts[1])));
	}

	@Override
	public void bindSocket(Socket socket) throws IOException {
		boundSockets.incrementAndGet();
	}

	@Override
	public InetAddress getByName(String host) throws UnknownHostException {
		return InetAddress.getByName(host.equals("plc.test") ? Phone.LOOPBACK : host);
	}

	@Override
	public boolean hasTransport(int transport) {
		return Arrays.stream(transports).anyMatch(own -> own == transport);
	}

	@Override
	public List<LinkAddress> getLinkAddresses() {
		return addresses;
	}

	/** A router at .254, as no PLC is the DHCP server. A VPN has none. */
	@Override
	public Inet4Address getDhcpServerAddress() {
		if (hasTransport(TRANSPORT_VPN)) return null;
		byte[] router = addresses.get(1).getAddress().getAddress();
		router[3] = (byte) 254;
		try {
			return (Inet4Address) InetAddress.getByAddress(router);
		} catch (UnknownHostException impossible) {
			throw new AssertionError(impossible);
		}
	}
}
