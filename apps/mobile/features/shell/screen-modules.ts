// Importing this file evaluates every screen's modules, which the router would leave until each first opens.
import '#/features/batches/BatchScreen';
import '#/features/batches/BatchesScreen';
import '#/features/batches/RunScreen';
import '#/features/connections/ConnectionsScreen';
import '#/features/connections/ProfileScreen';
import '#/features/dashboard/DashboardScreen';
import '#/features/dashboard/TrafficScreen';
import '#/features/discover/ScanScreen';
import '#/features/history/HistoryScreen';
import '#/features/registers/RegistersScreen';
import '#/features/settings/SettingsScreen';
import '#/features/sites/DeviceScreen';
import '#/features/sites/SiteScreen';
import '#/features/sites/SitesScreen';
import '#/features/sites/ZoneScreen';
import '#/features/watchlists/WatchlistScreen';
import '#/features/watchlists/WatchlistsScreen';
