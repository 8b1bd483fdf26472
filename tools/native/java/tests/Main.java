import java.lang.reflect.InvocationTargetException;
import java.util.concurrent.BlockingQueue;
import java.util.concurrent.LinkedBlockingQueue;

/** Runs the methods of SocketTests that the arguments name, and prints "NAME: ok" or "NAME: cause" for each. */
public class Main {
	/** On Android, any of these would kill the app. */
	static final BlockingQueue<Throwable> uncaught = new LinkedBlockingQueue<>();

	public static void main(String[] names) throws Exception {
		Thread.setDefaultUncaughtExceptionHandler((thread, error) -> uncaught.add(error));
		for (String name : names) {
			Throwable failure = null;
			try (SocketTests tests = new SocketTests()) {
				SocketTests.class.getDeclaredMethod(name).invoke(tests);
			} catch (InvocationTargetException thrown) {
				failure = thrown.getCause();
			}
			if (failure == null) failure = uncaught.poll();
			uncaught.clear();
			System.out.println(name + ": " + (failure == null ? "ok" : failure));
		}
		// The library never shuts its pool down.
		System.exit(0);
	}
}
