// The library's default is a little short for the labels' descenders.
export const TAB_BAR_HEIGHT = 54;

export const TABS = [
  { name: 'index', title: 'Dashboard', icon: 'stats-chart' },
  { name: 'customers', title: 'Customers', icon: 'people' },
  { name: 'orders', title: 'Orders', icon: 'camera' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;
