export const TABS_ROUTE = 'Tabs';

export const TABS = {
  manager: ['Home', 'Bills', 'Lines', 'Support', 'More'],
  employee: ['Home', 'Packages', 'Support', 'Benefits', 'Assistant'],
};

export const SCREEN_ICONS = {
  Home: 'home-variant-outline',
  Bills: 'receipt-text-outline',
  Lines: 'cellphone',
  Support: 'lifebuoy',
  More: 'dots-horizontal-circle-outline',
  Packages: 'package-variant-closed',
  Benefits: 'gift-outline',
  Assistant: 'chat-processing-outline',
  UsageOverview: 'chart-areaspline',
};
